import type {
  AddressRequest,
  PlanChanges,
  SavedAddress,
} from '@noonplate/contracts';
import { sortBy, uniqBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import { shiftDate, toLocalDate } from '../../utils/time';
import {
  type AddressRecord,
  listAddresses,
  markAddressDefault,
  markAddressDeleted,
  reviseAddress,
} from '../customers/addressRepository';
import { lockServiceArea } from '../customers/lockServiceArea';
import { lockPreferences } from '../customers/preferenceRepository';
import { resolveAddress } from '../customers/resolveAddress';
import {
  listSchedules,
  updateScheduleDays,
} from '../customers/scheduleRepository';
import { pinAddressRevision } from '../orders/orderRepository';
import { holdsPortions, isOrderOpen } from '../orders/orderStates';
import { selectOrderViewsAfterDate } from '../orders/orderViewRepository';
import type { PlanChange } from '../planning/planNotifications';
import { revalidateOrders, toPlanChanges } from '../planning/revalidateOrders';
import { lockActiveUser, updateUser } from '../users/userRepository';

type AddressEdit = (
  transaction: Transaction,
  address: AddressRecord,
  otherAddresses: AddressRecord[],
) => Promise<AddressRecord>;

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
      const addresses = await listAddresses(transaction, [userId]);
      const current = requireFound(
        addresses.find(({ id }) => id === addressId),
        `address ${addressId}`,
      );
      // One instant divides the orders into those that keep the old address and those that follow the edit.
      const now = context.clock.now();
      await pinAddressRevision(transaction, current, now);
      const edited = await edit(
        transaction,
        current,
        addresses.filter(other => other !== current),
      );
      const revalidated = await revalidateOrders(
        transaction,
        [userId],
        {},
        userId,
        now,
      );
      const redirected =
        edited.revisionId === current.revisionId
          ? []
          : await listRedirectedOrders(transaction, edited, now);
      return {
        address: edited,
        changes: sortBy(
          uniqBy([...revalidated, ...redirected], change => change.order.id),
          [change => change.order.date],
        ),
      };
    },
  );
  return { ...address, ...(await toPlanChanges(context, changes)) };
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
      const revised = await reviseAddress(
        transaction,
        address,
        metroId,
        content,
      );
      return revised.isDefault
        ? promoteToDefault(transaction, revised)
        : revised;
    },
    request.zip,
  );
}

export function setDefaultAddress(
  context: AppContext,
  userId: string,
  addressId: string,
): Promise<SavedAddress> {
  return editAddress(context, userId, addressId, promoteToDefault);
}

/** The address's weekdays and open orders move to the default address. */
export function deleteAddress(
  context: AppContext,
  userId: string,
  addressId: string,
): Promise<PlanChanges> {
  return editAddress(
    context,
    userId,
    addressId,
    async (transaction, address, otherAddresses) => {
      const replacement =
        otherAddresses.find(other => other.isDefault) ?? otherAddresses[0];
      if (!replacement)
        throw new ApiError(
          'last_address',
          `address ${addressId} is the customer's only address`,
        );
      await markAddressDeleted(transaction, addressId, context.clock.now());
      await promoteToDefault(transaction, replacement);
      for (const { days } of await listSchedules(transaction, [userId])) {
        await updateScheduleDays(
          transaction,
          userId,
          days.map(day =>
            day.addressId === addressId
              ? { ...day, addressId: replacement.id }
              : day,
          ),
        );
      }
      return address;
    },
  );
}
