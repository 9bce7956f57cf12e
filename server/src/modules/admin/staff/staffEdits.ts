import type { InvitationRequest, StaffMember } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { ApiError } from '../../../errors';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { deleteInvitation } from '../../auth/invitationRepository';
import { sendInvitation } from '../../auth/invitations';
import {
  insertCourier,
  updateCourier,
} from '../../deliveries/courierRepository';
import { createUser } from '../../users/createUser';
import type { Actor } from '../../users/types';
import { updateUser } from '../../users/userRepository';
import { runStaffEdit, type StaffTarget } from './runStaffEdit';
import { getStaffMember } from './staffRepository';
import { formatRole, getRoleMetro, revokeRole } from './staffRoles';

export function inviteStaffMember(
  { database, clock }: AppContext,
  admin: Actor,
  request: InvitationRequest,
): Promise<StaffMember> {
  const { role, name, email } = request;
  return runTransaction(database, async transaction => {
    const metro = await getRoleMetro(transaction, request);
    const now = clock.now();
    const userId = await createUser(transaction, {
      role,
      name,
      email,
      metroId: metro?.id ?? null,
      timezone: (metro ?? admin).timezone,
      createdAt: now,
    });
    if (metro && role === 'courier')
      await insertCourier(transaction, {
        userId,
        metroId: metro.id,
        isOnDuty: false,
      });
    await sendInvitation(transaction, { id: userId, role }, now);
    const member = await getStaffMember(transaction, userId, now);
    await recordAdminAction(
      transaction,
      {
        adminId: admin.id,
        action: 'staff_invited',
        summary: `Invited ${member.name} as ${formatRole(role, metro?.name)}`,
      },
      now,
    );
    return member;
  });
}

export function resendInvitation(
  context: AppContext,
  target: StaffTarget,
): Promise<StaffMember> {
  return runStaffEdit(context, target, async (transaction, member, now) => {
    if (member.status === 'active' || member.status === 'deactivated')
      throw new ApiError(
        'stale_version',
        `status must be invited or invitation_expired, received ${member.status}`,
      );
    await sendInvitation(transaction, member, now);
    return {
      action: 'staff_invited',
      summary: `Sent ${member.name} a new invitation`,
    };
  });
}

export function setBagCapacity(
  context: AppContext,
  target: StaffTarget,
  bagCapacity: number,
): Promise<StaffMember> {
  return runStaffEdit(context, target, async (transaction, member) => {
    if (member.role !== 'courier')
      throw new ApiError('not_found', `courier ${member.id} was not found`);
    if (member.bagCapacity === bagCapacity) return null;
    await updateCourier(transaction, member.id, { bagCapacity });
    return {
      action: 'staff_updated',
      summary: `Set ${member.name}'s bag to ${bagCapacity} meals`,
    };
  });
}

export function deactivateStaffMember(
  context: AppContext,
  target: StaffTarget,
): Promise<StaffMember> {
  return runStaffEdit(context, target, async (transaction, member, now) => {
    if (member.status === 'deactivated') return null;
    await revokeRole(transaction, target, now);
    await updateUser(transaction, member.id, { deactivatedAt: now });
    await deleteInvitation(transaction, member.id);
    return {
      action: 'staff_deactivated',
      summary: `Deactivated ${member.role} ${member.name}`,
    };
  });
}

export function reactivateStaffMember(
  context: AppContext,
  target: StaffTarget,
): Promise<StaffMember> {
  return runStaffEdit(context, target, async (transaction, member) => {
    if (member.status !== 'deactivated') return null;
    await updateUser(transaction, member.id, { deactivatedAt: null });
    return {
      action: 'staff_reactivated',
      summary: `Reactivated ${member.role} ${member.name}`,
    };
  });
}
