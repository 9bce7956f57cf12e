import type { Order } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { listAddresses } from '../customers/addressRepository';
import {
  assertOrderOpen,
  computeCutoffTime,
  holdsPortions,
  isMenuSkipReason,
} from '../orders/orderStates';
import { NO_DISH } from '../orders/orderWrites';
import { changeOpenOrder } from './changeOpenOrder';
import { requireBestDish, requireOrderableDish } from './dishChecks';

const CONFIRMATION = {
  state: 'confirmed',
  skipReason: null,
  hasAvailableDish: false,
  isRequested: true,
} as const;

export function swapOrder(
  context: AppContext,
  userId: string,
  orderId: string,
  dishId: string,
): Promise<Order> {
  return changeOpenOrder(context, userId, orderId, async openOrder => {
    const { checkedRevisionId, priceCents } = await requireOrderableDish(
      openOrder,
      dishId,
    );
    const unitPriceCents =
      dishId === openOrder.order.dishId
        ? openOrder.order.unitPriceCents
        : priceCents;
    return {
      patch: {
        ...CONFIRMATION,
        dishId,
        unitPriceCents,
        reason: 'customer_choice',
        reasonTag: null,
      },
      checkedRevisionId,
    };
  });
}

/** Also reverses a skip or a cancellation, and picks a dish for a day that has none. */
export function confirmOrder(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  return changeOpenOrder(context, userId, orderId, async openOrder => {
    const { dishId, metroId } = openOrder.order;
    const { patch, checkedRevisionId } =
      dishId === null
        ? await requireBestDish(openOrder, metroId)
        : { patch: {}, ...(await requireOrderableDish(openOrder, dishId)) };
    return {
      patch: { ...patch, ...CONFIRMATION },
      checkedRevisionId,
    };
  });
}

export function skipOrder(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  return changeOpenOrder(context, userId, orderId, () => ({
    patch: { state: 'skipped', skipReason: 'customer' },
  }));
}

export function cancelOrder(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  return changeOpenOrder(context, userId, orderId, () => ({
    patch: { state: 'cancelled', skipReason: null },
  }));
}

export function changeOrderAddress(
  context: AppContext,
  userId: string,
  orderId: string,
  addressId: string,
): Promise<Order> {
  return changeOpenOrder(context, userId, orderId, async openOrder => {
    const { transaction, order, now } = openOrder;
    const addresses = await listAddresses(transaction, [userId]);
    const { metroId, timezone } = requireFound(
      addresses.find(address => address.id === addressId),
      `address ${addressId}`,
    );
    const patch = {
      addressId,
      metroId,
      cutoffAt: computeCutoffTime(order.date, timezone),
      hasCustomAddress: true,
    };
    assertOrderOpen({ ...order, ...patch }, now);

    if (metroId === order.metroId) return { patch };
    if (isMenuSkipReason(order.skipReason)) {
      await requireBestDish(openOrder, metroId);
      return { patch: { ...patch, hasAvailableDish: true } };
    }
    if (!holdsPortions(order.state)) return { patch: { ...patch, ...NO_DISH } };
    const pick = await requireBestDish(openOrder, metroId);
    return { ...pick, patch: { ...patch, ...pick.patch } };
  });
}

export function changeOrderQuantity(
  context: AppContext,
  userId: string,
  orderId: string,
  quantity: number,
): Promise<Order> {
  return changeOpenOrder(context, userId, orderId, async openOrder => {
    const { dishId, state } = openOrder.order;
    const dishCheck =
      dishId !== null && holdsPortions(state)
        ? await requireOrderableDish(openOrder, dishId, quantity)
        : null;
    return {
      patch: { quantity, hasCustomQuantity: true },
      checkedRevisionId: dishCheck?.checkedRevisionId,
    };
  });
}
