import type { Role, StaffMember, StaffRoleRequest } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import type { Transaction } from '../../../database/transaction';
import { ApiError, createFieldError } from '../../../errors';
import { toLocalDate } from '../../../utils/time';
import { deleteUserTokens } from '../../auth/tokenRepository';
import {
  insertCourier,
  updateCourier,
} from '../../deliveries/courierRepository';
import { hasOrderOutForDelivery } from '../../deliveries/deliveryRepository';
import { setCourierDuty } from '../../deliveries/setCourierDuty';
import { getMetro, type MetroRecord } from '../../metros/metroRepository';
import {
  getUser,
  updateUser,
  type UserRecord,
} from '../../users/userRepository';
import { listCarriedOrders } from '../dispatch/carriedOrders';
import { lockRuns } from '../dispatch/lockRuns';
import { getAdminTimezone } from './adminTimezone';
import { runStaffEdit, type StaffTarget } from './runStaffEdit';
import { hasCourierRow, lockAdmins } from './staffRepository';

/** Returns null for an admin, who belongs to no metro. */
export async function getRoleMetro(
  transaction: Transaction,
  { role, metroId }: StaffRoleRequest,
): Promise<MetroRecord | null> {
  if (role === 'admin') return null;
  if (!metroId)
    throw createFieldError(
      'metroId',
      'required',
      `is required for role ${role}`,
    );
  return getMetro(transaction, metroId);
}

export function formatRole(role: Role, metroName?: string | null): string {
  return metroName ? `${role} in ${metroName}` : role;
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

/** A photographed order cannot be handed over, so its courier has to finish it. */
async function assertNoCarriedOrders(
  transaction: Transaction,
  user: UserRecord,
  now: Date,
): Promise<void> {
  const { id, role, metroId, timezone } = user;
  if (role !== 'courier' || metroId === null) return;
  await lockRuns(transaction, { metroId, date: toLocalDate(now, timezone) }, [
    id,
  ]);
  if (
    (await hasOrderOutForDelivery(transaction, id)) ||
    (await listCarriedOrders(transaction, { id, metroId, timezone }, now))
      .length > 0
  )
    throw new ApiError(
      'handover_required',
      `courier ${id} must have no unfinished order in a departed trip`,
    );
}

/** Revokes the member's tokens and ends a courier's duty. Throws for the last admin. */
export async function revokeRole(
  transaction: Transaction,
  target: StaffTarget,
  now: Date,
): Promise<void> {
  const user = await getUser(transaction, target.userId);
  if (user.role === 'admin')
    await assertAnotherAdminRemains(transaction, target);
  if (user.role === 'courier')
    await setCourierDuty(transaction, user, false, now);
  await deleteUserTokens(transaction, user.id);
}

/** Signs the member out, which removes the previous role's or metro's data from their devices. */
export function changeStaffRole(
  context: AppContext,
  target: StaffTarget,
  request: StaffRoleRequest,
): Promise<StaffMember> {
  return runStaffEdit(context, target, async (transaction, member, now) => {
    const { role } = request;
    const metro = await getRoleMetro(transaction, request);
    const metroId = metro?.id ?? null;
    if (member.role === role && member.metroId === metroId) return null;
    const user = await getUser(transaction, member.id);
    await assertNoCarriedOrders(transaction, user, now);
    await revokeRole(transaction, target, now);
    await updateUser(transaction, user.id, {
      role,
      metroId,
      timezone: metro?.timezone ?? (await getAdminTimezone(transaction)),
    });
    if (metro && role === 'courier') {
      const courier = { metroId: metro.id, isOnDuty: false };
      if (await hasCourierRow(transaction, user.id))
        await updateCourier(transaction, user.id, courier);
      else await insertCourier(transaction, { ...courier, userId: user.id });
    }
    return {
      action: 'staff_updated',
      summary: `Changed ${member.name} from ${formatRole(member.role, member.metroName)} to ${formatRole(role, metro?.name)}`,
    };
  });
}
