import type {
  AdminAction,
  InvitationRequest,
  StaffMember,
} from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { ApiError, createFieldError } from '../../../errors';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { deleteInvitation } from '../../auth/invitationRepository';
import { sendInvitation } from '../../auth/invitations';
import { deleteUserTokens } from '../../auth/tokenRepository';
import {
  insertCourier,
  updateCourier,
} from '../../deliveries/courierRepository';
import { setCourierDuty } from '../../deliveries/setCourierDuty';
import { getMetro } from '../../metros/metroRepository';
import { createUser } from '../../users/createUser';
import type { Actor } from '../../users/types';
import { getUser, lockUser, updateUser } from '../../users/userRepository';
import { getStaffMember, lockAdmins } from './staffRepository';

interface StaffTarget {
  adminId: string;
  userId: string;
}

/** `applyEdit` returns the log entry, or null when it changed nothing. */
function runStaffEdit(
  { database, clock }: AppContext,
  { adminId, userId }: StaffTarget,
  applyEdit: (
    transaction: Transaction,
    member: StaffMember,
    now: Date,
  ) => Promise<{ action: AdminAction; summary: string } | null>,
): Promise<StaffMember> {
  return runTransaction(database, async transaction => {
    await lockUser(transaction, userId);
    const now = clock.now();
    const entry = await applyEdit(
      transaction,
      await getStaffMember(transaction, userId, now),
      now,
    );
    if (entry) await recordAdminAction(transaction, { ...entry, adminId }, now);
    return getStaffMember(transaction, userId, now);
  });
}

export function inviteStaffMember(
  { database, clock }: AppContext,
  admin: Actor,
  { role, name, email, metroId }: InvitationRequest,
): Promise<StaffMember> {
  return runTransaction(database, async transaction => {
    if (role !== 'admin' && !metroId)
      throw createFieldError(
        'metroId',
        'required',
        `is required for role ${role}`,
      );
    const metro =
      role !== 'admin' && metroId ? await getMetro(transaction, metroId) : null;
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
        summary: `Invited ${member.name} as ${role}${metro ? ` in ${metro.name}` : ''}`,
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

async function assertAnotherAdminRemains(
  transaction: Transaction,
  { adminId, userId }: StaffTarget,
): Promise<void> {
  const admins = await lockAdmins(transaction);
  // An admin who has not accepted the invitation does not count.
  if (
    !admins.some(
      ({ id, deactivatedAt, passwordHash }) =>
        id !== userId && !deactivatedAt && (id === adminId || passwordHash),
    )
  )
    throw new ApiError('last_admin', `user ${userId} is the last active admin`);
}

export function deactivateStaffMember(
  context: AppContext,
  target: StaffTarget,
): Promise<StaffMember> {
  return runStaffEdit(context, target, async (transaction, member, now) => {
    if (member.status === 'deactivated') return null;
    if (member.role === 'admin')
      await assertAnotherAdminRemains(transaction, target);
    if (member.role === 'courier')
      await setCourierDuty(
        transaction,
        await getUser(transaction, member.id),
        false,
        now,
      );
    await updateUser(transaction, member.id, { deactivatedAt: now });
    await deleteUserTokens(transaction, member.id);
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
