import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Database } from '@noonplate/server/database/connection';
import type { Clock } from '@noonplate/server/providers/types';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { logMessage } from './messageLog';

interface SmtpListener {
  url: string;
  close: () => Promise<void>;
}

/** Accepts mail on a free loopback port and adds it to the message log. */
export async function startSmtpListener(
  database: Database,
  clock: Clock,
): Promise<SmtpListener> {
  async function logMail(stream: Readable, recipient: string): Promise<void> {
    const mail = await PostalMime.parse(await buffer(stream));
    const getHeader = (name: string): string | null =>
      mail.headers.find(header => header.key === `x-noonplate-${name}`)
        ?.value ?? null;
    await logMessage(database, {
      channel: 'mail',
      userId: getHeader('user'),
      kind: getHeader('kind'),
      orderId: getHeader('order'),
      title: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html ?? '',
      recipient,
      deviceTokens: [],
      sentAt: clock.now(),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      logMail(
        stream,
        session.envelope.rcptTo.map(recipient => recipient.address).join(', '),
      ).then(() => {
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${String((listener.address() as AddressInfo).port)}`,
    close: () =>
      new Promise(resolve => {
        smtpServer.close(resolve);
      }),
  };
}
