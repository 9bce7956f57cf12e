import { hash } from 'node:crypto';
import { INVITATION_VALIDITY_DAYS, type Role } from '@noonplate/contracts';
import { addHours } from 'date-fns';
import type { Transaction } from '../../database/transaction';
import { generateCode } from '../../utils/codes';
import { enqueueMessages } from '../notifications/enqueue';
import { replaceInvitation } from './invitationRepository';

/** A code has 79 random bits, so its hash needs no key. Ignores case and separators. */
export function hashInvitationCode(code: string): Buffer {
  return hash('sha256', code.toUpperCase().replace(/[^A-Z\d]/g, ''), 'buffer');
}

/** Replaces the user's earlier invitation, queues the mail and returns the code. */
export async function sendInvitation(
  transaction: Transaction,
  { id: userId, role }: { id: string; role: Role },
  now: Date,
): Promise<string> {
  const code = Array.from({ length: 4 }, () => generateCode(4)).join('-');
  const expiresAt = addHours(now, INVITATION_VALIDITY_DAYS * 24);
  await replaceInvitation(transaction, {
    userId,
    codeHash: hashInvitationCode(code),
    expiresAt,
  });
  const text = [
    `You're invited to join Noonplate as ${role === 'admin' ? 'an' : 'a'} ${role}. In the app, choose Sign in, then Accept an invitation, and enter this code:`,
    code,
    `Or open this link on your phone: noonplate://invitation/${code}`,
    `It works once, for ${INVITATION_VALIDITY_DAYS} days. Never share it. If you weren't expecting it, ignore this email.`,
  ].join('\n\n');
  await enqueueMessages(
    transaction,
    [
      {
        channel: 'mail',
        userId,
        kind: 'staff_invitation',
        title: 'Join the Noonplate team',
        text,
        expiresAt,
      },
    ],
    now,
  );
  return code;
}
