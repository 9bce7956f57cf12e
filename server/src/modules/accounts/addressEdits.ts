import type {
  AddressRequest,
  PlanChanges,
  SavedAddress,
} from '@noonplate/contracts';
import { isEqual, orderBy, sortBy, uniqBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import { shiftDate, toLocalDate } from '../../utils/time';
import {
  type AddressRecord,
  markAddressDefault,
  markAddressDeleted,
  reviseAddress,
} from '../customers/addressRepository';
import { lockServiceArea } from '../customers/lockServiceArea';
import { lockPreferences } from '../customers/preferenceRepository';
import { resolveAddress } from '../customers/resolveAddress';
import { replaceScheduleAddress } from '../customers/schedules';
import { pinAddressRevision } from '../orders/orderRepository';
import { holdsPortions, isOrderOpen } from '../orders/orderStates';
import { selectOrderViewsAfterDate } from '../orders/orderViewRepository';
import { loadPlanChanges } from '../planning/loadPlanChanges';
import type { PlanChange } from '../planning/planNotifications';
import { loadScheduleOwner, replanWeek } from '../planning/replanWeek';
import type { RevalidationOptions } from '../planning/revalidateOrder';
import { lockActiveUser, updateUser } from '../users/userRepository';

type AddressEdit = (
  transaction: Transaction,
  address: AddressRecord,
  otherAddresses: AddressRecord[],
) => Promise<{ edited: AddressRecord; options?: RevalidationOptions }>;

/** Lists the open orders that keep their address id, and so follow its new content. */
async function listRedirectedOrders(
  transaction: Transaction,
  { id, userId, timezone }: AddressRecord,
  now: Date,
): Promise<PlanChange[]> {
  const views = await selectOrderViewsAfterDate(transaction, {
    userId,
    date: shiftDate(toLocalDate(now, timezone), -1),
  });
  return views
    .filter(
      order =>
        order.addressId === id &&
        isOrderOpen(order, now) &&
        holdsPortions(order.state),
    )
    .map(order => ({
      order,
      kind: 'address_changed',
      dishName: order.dishContent?.name ?? null,
      previousDishName: order.dishContent?.name ?? null,
    }));
}

async function editAddress(
  context: AppContext,
  userId: string,
  addressId: string,
  edit: AddressEdit,
  newZip?: string,
): Promise<SavedAddress> {
  const { address, changes } = await runTransaction(
    context.database,
    async transaction => {
      if (newZip !== undefined)
        await lockServiceArea(transaction, userId, newZip);
      await lockActiveUser(transaction, userId);
      await lockPreferences(transaction, [userId]);
      const previousOwner = await loadScheduleOwner(transaction, userId);
      const { addresses } = previousOwner;
      const current = requireFound(
        addresses.find(({ id }) => id === addressId),
        `address ${addressId}`,
      );
      // One instant divides the orders into those that keep the old address and those that follow the edit.
      const now = context.clock.now();
      await pinAddressRevision(transaction, current, now);
      const { edited, options = {} } = await edit(
        transaction,
        current,
        addresses.filter(other => other !== current),
      );
      const redirected =
        edited.revisionId === current.revisionId
          ? []
          : await listRedirectedOrders(transaction, edited, now);
      const revalidated = await replanWeek(
        transaction,
        userId,
        previousOwner,
        options,
        now,
      );
      return {
        address: edited,
        changes: sortBy(
          uniqBy([...revalidated, ...redirected], change => change.order.id),
          [change => change.order.date],
        ),
      };
    },
  );
  return { ...address, ...(await loadPlanChanges(context, changes)) };
}

async function promoteToDefault(
  transaction: Transaction,
  address: AddressRecord,
): Promise<AddressRecord> {
  await markAddressDefault(transaction, address);
  await updateUser(transaction, address.userId, { timezone: address.timezone });
  return { ...address, isDefault: true };
}

export function updateAddress(
  context: AppContext,
  userId: string,
  addressId: string,
  request: AddressRequest,
): Promise<SavedAddress> {
  return editAddress(
    context,
    userId,
    addressId,
    async (transaction, address) => {
      const { metroId, content } = await resolveAddress(transaction, request);
      if (isEqual(address, { ...address, ...content, metroId, isServed: true }))
        return { edited: address };
      const revised = await reviseAddress(
        transaction,
        address,
        metroId,
        content,
      );
      return {
        edited: revised.isDefault
          ? await promoteToDefault(transaction, revised)
          : revised,
      };
    },
    request.zip,
  );
}

export function setDefaultAddress(
  context: AppContext,
  userId: string,
  addressId: string,
): Promise<SavedAddress> {
  return editAddress(
    context,
    userId,
    addressId,
    async (transaction, address) => ({
      edited: await promoteToDefault(transaction, address),
    }),
  );
}

/** Without `replacementId`, prefers a served address, then the default, then the oldest. */
function resolveReplacement(
  addressId: string,
  otherAddresses: AddressRecord[],
  replacementId: string | undefined,
): AddressRecord {
  const [fallback] = orderBy(
    otherAddresses,
    ['isServed', 'isDefault'],
    ['desc', 'desc'],
  );
  if (!fallback)
    throw new ApiError(
      'last_address',
      `address ${addressId} is the customer's only address`,
    );
  if (replacementId === undefined) return fallback;
  const replacement = requireFound(
    otherAddresses.find(({ id }) => id === replacementId),
    `replacement address ${replacementId}`,
  );
  if (!replacement.isServed)
    throw new ApiError(
      'zip_not_served',
      `replacement address ${replacementId} is outside the service area`,
    );
  return replacement;
}

/** The address's weekdays and open orders move to its replacement. */
export function deleteAddress(
  context: AppContext,
  userId: string,
  addressId: string,
  replacementId: string | undefined,
): Promise<PlanChanges> {
  return editAddress(
    context,
    userId,
    addressId,
    async (transaction, address, otherAddresses) => {
      const replacement = resolveReplacement(
        addressId,
        otherAddresses,
        replacementId,
      );
      await markAddressDeleted(transaction, addressId, context.clock.now());
      if (address.isDefault) await promoteToDefault(transaction, replacement);
      await replaceScheduleAddress(
        transaction,
        userId,
        addressId,
        replacement.id,
      );
      return {
        edited: address,
        options: { replacementAddressId: replacement.id },
      };
    },
  );
}
