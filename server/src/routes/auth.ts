import {
  NoContent,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ANY_ROLE, PUBLIC } from '../http/access';
import type { App } from '../http/types';
import { signIn } from '../modules/accounts/signIn';
import { signUp } from '../modules/accounts/signUp';
import { deleteToken } from '../modules/auth/tokenRepository';

export function registerAuthRoutes(app: App, context: AppContext): void {
  app.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { body: SignUpRequest, response: { 200: Session } },
    },
    ({ body }) => signUp(context, body),
  );

  app.post(
    '/auth/signin',
    {
      config: PUBLIC,
      schema: { body: SignInRequest, response: { 200: Session } },
    },
    ({ body }) => signIn(context, body),
  );

  app.post(
    '/auth/signout',
    { config: ANY_ROLE, schema: { response: { 204: NoContent } } },
    async ({ actor }, reply) => {
      await deleteToken(context.database, actor.tokenHash);
      return reply.status(204).send(null);
    },
  );
}
