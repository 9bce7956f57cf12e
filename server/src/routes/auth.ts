import {
  InvitationAcceptance,
  NoContent,
  PasswordResetCodeRequest,
  PasswordResetRequest,
  PhoneCodeRequest,
  PhoneSignUpRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ANY_ROLE, PUBLIC } from '../http/access';
import { getClientAddress } from '../http/clientAddress';
import type { App } from '../http/types';
import { acceptInvitation } from '../modules/accounts/acceptInvitation';
import { resetPassword } from '../modules/accounts/resetPassword';
import { signIn } from '../modules/accounts/signIn';
import { signUp, signUpWithPhone } from '../modules/accounts/signUp';
import { enforceRateLimits } from '../modules/auth/rateLimits';
import { deleteToken } from '../modules/auth/tokenRepository';
import { sendCode } from '../modules/auth/verificationCodes';
import { parseEmail, parsePhone } from '../modules/users/contactDetails';

export function registerAuthRoutes(app: App, context: AppContext): void {
  function limitSignUps(request: { ip: string }): Promise<void> {
    return enforceRateLimits(context, [
      ['signUpsPerAddress', getClientAddress(request)],
    ]);
  }

  app.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { body: SignUpRequest, response: { 200: Session } },
      preHandler: limitSignUps,
    },
    request => signUp(context, request.body),
  );

  app.post(
    '/auth/phone-signup',
    {
      config: PUBLIC,
      schema: { body: PhoneSignUpRequest, response: { 200: Session } },
      preHandler: limitSignUps,
    },
    request =>
      signUpWithPhone(context, request.body, getClientAddress(request)),
  );

  app.post(
    '/auth/signin',
    {
      config: PUBLIC,
      schema: { body: SignInRequest, response: { 200: Session } },
    },
    request => signIn(context, request.body, getClientAddress(request)),
  );

  app.post(
    '/auth/phone-codes',
    {
      config: PUBLIC,
      schema: { body: PhoneCodeRequest, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await sendCode(context, {
        purpose: 'phone_code',
        recipient: parsePhone(request.body.phone),
        clientAddress: getClientAddress(request),
      });
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/password-reset-codes',
    {
      config: PUBLIC,
      schema: { body: PasswordResetCodeRequest, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await sendCode(context, {
        purpose: 'password_reset_code',
        recipient: parseEmail(request.body.email),
        clientAddress: getClientAddress(request),
      });
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config: PUBLIC,
      schema: { body: PasswordResetRequest, response: { 200: Session } },
    },
    request => resetPassword(context, request.body, getClientAddress(request)),
  );

  app.post(
    '/auth/invitation',
    {
      config: PUBLIC,
      schema: { body: InvitationAcceptance, response: { 200: Session } },
      preHandler: limitSignUps,
    },
    request => acceptInvitation(context, request.body),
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
