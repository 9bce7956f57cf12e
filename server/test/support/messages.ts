import { isMatch } from 'es-toolkit/compat';
import {
  listLoggedMessages,
  type LoggedMessage,
} from '../../../dev/fakes/messageLog';
import type { TestServer } from './testServer';

/** The pushes and mails that the jobs have sent and that match `filter`, oldest first. */
export async function listMessages(
  { database }: TestServer,
  filter: Partial<LoggedMessage> = {},
) {
  return (await listLoggedMessages(database)).filter(message =>
    isMatch(message, filter),
  );
}
