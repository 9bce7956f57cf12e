import {
  NoContent,
  PasswordChangeRequest,
  PhoneChangeRequest,
  PhoneRemovalRequest,
  ProfileRequest,
  Reauthentication,
  User,
} from '@noonplate/contracts';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { ANY_ROLE, CUSTOMER } from '../http/access';
import { getClientAddress } from '../http/clientAddress';
import type { App } from '../http/types';
import { getProfile } from '../modules/accounts/getProfile';
import {
  changePassword,
  changePhone,
  removePhone,
  updateProfile,
} from '../modules/accounts/profileEdits';
import { requestAccountDeletion } from '../modules/accounts/requestAccountDeletion';
import {
  type Requester,
  sendReauthenticationCode,
} from '../modules/auth/reauthentication';

function getRequester(
  request: Pick<FastifyRequest, 'actor' | 'ip'>,
): Requester {
  return { userId: request.actor.id, clientAddress: getClientAddress(request) };
}

export function registerMeRoutes(app: App, context: AppContext): void {
  app.get(
    '/me',
    { config: ANY_ROLE, schema: { response: { 200: User } } },
    ({ actor }) => getProfile(context.database, actor.id),
  );

  app.delete(
    '/me',
    {
      config: CUSTOMER,
      schema: { body: Reauthentication, response: { 200: User } },
    },
    request =>
      requestAccountDeletion(context, getRequester(request), request.body),
  );

  app.put(
    '/me/profile',
    {
      config: ANY_ROLE,
      schema: { body: ProfileRequest, response: { 200: User } },
    },
    request => updateProfile(context, getRequester(request), request.body),
  );

  app.put(
    '/me/password',
    {
      config: ANY_ROLE,
      schema: { body: PasswordChangeRequest, response: { 200: User } },
    },
    request =>
      changePassword(
        context,
        getRequester(request),
        request.body,
        request.actor.tokenHash,
      ),
  );

  app.put(
    '/me/phone',
    {
      config: ANY_ROLE,
      schema: { body: PhoneChangeRequest, response: { 200: User } },
    },
    request => changePhone(context, getRequester(request), request.body),
  );

  app.delete(
    '/me/phone',
    {
      config: ANY_ROLE,
      schema: { body: PhoneRemovalRequest, response: { 200: User } },
    },
    request => removePhone(context, getRequester(request), request.body),
  );

  app.post(
    '/me/reauthentication-codes',
    { config: ANY_ROLE, schema: { response: { 204: NoContent } } },
    async (request, reply) => {
      await sendReauthenticationCode(context, getRequester(request));
      return reply.status(204).send(null);
    },
  );
}
