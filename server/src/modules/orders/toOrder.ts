import type { Dish, Order, Rating } from '@noonplate/contracts';
import type { AppContext, Settings } from '../../context';
import { getTimezoneLabel, toLocalTime } from '../../utils/time';
import { toDish } from '../catalog/toDish';
import { getProofPhotoUrl } from '../photos/photoUrls';
import { listAllergyConflicts } from './listAllergyConflicts';
import { getOrderCode } from './orderCodes';
import { getSubtotalCents } from './orderRepository';
import { getVisibleState, isOrderOpen } from './orderStates';
import type { OrderView } from './orderViewRepository';

function toOrderDish(
  settings: Settings,
  { dishId, chefId, isDishActive, dishVersion, dishContent }: OrderView,
): Dish | null {
  if (
    dishId === null ||
    chefId === null ||
    isDishActive === null ||
    dishVersion === null ||
    dishContent === null
  )
    return null;
  return toDish(settings, {
    id: dishId,
    chefId,
    isActive: isDishActive,
    version: dishVersion,
    content: dishContent,
  });
}

function toOrderRating({
  id,
  userId,
  ratingStars,
  ratingTags,
  ratingComment,
  ratedAt,
}: OrderView): Rating | null {
  if (ratingStars === null || ratingTags === null || ratedAt === null)
    return null;
  return {
    orderId: id,
    userId,
    stars: ratingStars,
    tags: ratingTags,
    comment: ratingComment,
    createdAt: ratedAt.toISOString(),
  };
}

export function toOrder(context: AppContext, view: OrderView): Order {
  const now = context.clock.now();
  return {
    id: view.id,
    userId: view.userId,
    code: getOrderCode(view.id),
    date: view.date,
    state: getVisibleState(view, now),
    skipReason: view.skipReason,
    hasAvailableDish: view.hasAvailableDish && isOrderOpen(view, now),
    failReason: view.failReason,
    isRecalled: view.isRecalled,
    cutoffAt: view.cutoffAt.toISOString(),
    timezoneLabel: getTimezoneLabel(view.address.timezone, now),
    dishId: view.dishId,
    dish: toOrderDish(context.settings, view),
    reason: view.reason,
    reasonTag: view.reasonTag,
    quantity: view.quantity,
    addressId: view.addressId,
    address: view.address,
    unitPriceCents: view.unitPriceCents,
    subtotalCents: getSubtotalCents(view),
    paymentStatus: view.paymentStatus,
    coinsUsed: view.coinsUsed,
    walletCents: view.walletCents,
    cardCents: view.cardCents,
    paymentIntentId: view.paymentIntentId,
    refundedCents: view.refundedCents,
    courierId: view.courierId,
    proofPhotoUrl:
      view.proofPhotoKey &&
      getProofPhotoUrl(context, view.proofPhotoKey, 'full'),
    proofThumbnailUrl:
      view.proofPhotoKey &&
      getProofPhotoUrl(context, view.proofPhotoKey, 'thumbnail'),
    deliveredAt: view.deliveredAt?.toISOString() ?? null,
    deliveredLocalTime:
      view.deliveredAt && toLocalTime(view.deliveredAt, view.address.timezone),
    rating: toOrderRating(view),
  };
}

export function toCustomerOrder(context: AppContext, view: OrderView): Order {
  const order = toOrder(context, view);
  // Until the order is delivered, the courier can retake the photo.
  if (order.state !== 'delivered')
    order.proofPhotoUrl = order.proofThumbnailUrl = null;
  const { dishContent, allergens, otherAllergies } = view;
  if (dishContent && allergens && otherAllergies)
    order.recallAllergyNames = listAllergyConflicts(dishContent, {
      allergens,
      otherAllergies,
    });
  return order;
}
