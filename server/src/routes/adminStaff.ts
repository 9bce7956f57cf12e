import {
  BagCapacityRequest,
  IdParams,
  InvitationRequest,
  Page,
  StaffMember,
  StaffRoleRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import {
  deactivateStaffMember,
  inviteStaffMember,
  reactivateStaffMember,
  resendInvitation,
  setBagCapacity,
} from '../modules/admin/staff/staffEdits';
import { listStaff } from '../modules/admin/staff/staffRepository';
import { changeStaffRole } from '../modules/admin/staff/staffRoles';

const memberSchema = { params: IdParams, response: { 200: StaffMember } };
const EDITS_BY_ACTION = {
  'resend-invitation': resendInvitation,
  deactivate: deactivateStaffMember,
  reactivate: reactivateStaffMember,
};

export function registerAdminStaffRoutes(app: App, context: AppContext): void {
  app.get(
    '/admin/staff',
    { config: ADMIN, schema: { response: { 200: Page(StaffMember) } } },
    async () =>
      toSinglePage(await listStaff(context.database, context.clock.now())),
  );

  app.post(
    '/admin/staff',
    {
      config: ADMIN,
      schema: { body: InvitationRequest, response: { 200: StaffMember } },
    },
    ({ actor, body }) => inviteStaffMember(context, actor, body),
  );

  app.put(
    '/admin/staff/:id/role',
    { config: ADMIN, schema: { ...memberSchema, body: StaffRoleRequest } },
    ({ actor, params, body }) =>
      changeStaffRole(context, { adminId: actor.id, userId: params.id }, body),
  );

  app.put(
    '/admin/staff/:id/bag-capacity',
    { config: ADMIN, schema: { ...memberSchema, body: BagCapacityRequest } },
    ({ actor, params, body }) =>
      setBagCapacity(
        context,
        { adminId: actor.id, userId: params.id },
        body.bagCapacity,
      ),
  );

  for (const [action, editMember] of Object.entries(EDITS_BY_ACTION))
    app.post(
      `/admin/staff/:id/${action}`,
      { config: ADMIN, schema: memberSchema },
      ({ actor, params }) =>
        editMember(context, { adminId: actor.id, userId: params.id }),
    );
}
