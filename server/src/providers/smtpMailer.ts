import { createTransport } from 'nodemailer';
import type { Mailer } from './types';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  url.searchParams.set('pool', 'true');
  // Five for each mail queue, so that a code does not wait behind receipts.
  url.searchParams.set('maxConnections', '10');
  const transport = createTransport(url.href);
  return {
    async send({ to, ...content }): Promise<void> {
      // An address object is not parsed as a list of recipients.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        ...content,
      });
    },
    close(): void {
      transport.close();
    },
  };
}
