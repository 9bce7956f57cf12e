import type { DeliveryAddress, RatingTag } from '@noonplate/contracts';
import type { SelectQueryBuilder } from 'kysely';
import type { DishContent } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { precompileQuery } from '../../database/precompiledQuery';
import type { DB } from '../../database/tables';
import type { Coordinates } from '../../utils/geo';
import type { OrderRecord } from './orderRepository';

/** An order with its address, dish, delivery and rating. */
export interface OrderView extends OrderRecord {
  address: DeliveryAddress;
  dropOff: Coordinates | null;
  chefId: string | null;
  isDishActive: boolean | null;
  dishVersion: number | null;
  dishContent: DishContent | null;
  courierId: string | null;
  stopNumber: number | null;
  tripNumber: number | null;
  plannedAt: Date | null;
  hasArrived: boolean | null;
  proofPhotoKey: string | null;
  deliveredAt: Date | null;
  ratingStars: number | null;
  ratingTags: RatingTag[] | null;
  ratingComment: string | null;
  ratedAt: Date | null;
}

/** An order shows the current address and dish until the cutoff pins their revisions. */
export function selectOrderViews(
  database: Database,
): SelectQueryBuilder<DB, 'orders' | 'deliveries', OrderView> {
  return database
    .selectFrom('orders')
    .innerJoin('addresses', 'addresses.id', 'orders.addressId')
    .innerJoin('addressRevisions', join =>
      join.on('addressRevisions.id', '=', builder =>
        builder.fn.coalesce('orders.addressRevisionId', 'addresses.revisionId'),
      ),
    )
    .leftJoin('dishes', 'dishes.id', 'orders.dishId')
    .leftJoin('dishRevisions', join =>
      join.on('dishRevisions.id', '=', builder =>
        builder.fn.coalesce('orders.dishRevisionId', 'dishes.revisionId'),
      ),
    )
    .leftJoin('deliveries', 'deliveries.orderId', 'orders.id')
    .leftJoin('ratings', 'ratings.orderId', 'orders.id')
    .selectAll('orders')
    .select([
      'addressRevisions.content as address',
      'addresses.dropOff',
      'dishRevisions.content as dishContent',
      'dishes.chefId',
      'dishes.isActive as isDishActive',
      'dishes.version as dishVersion',
      'deliveries.courierId',
      'deliveries.stopNumber',
      'deliveries.tripNumber',
      'deliveries.plannedAt',
      'deliveries.hasArrived',
      'deliveries.proofPhotoKey',
      'deliveries.deliveredAt',
      'ratings.stars as ratingStars',
      'ratings.tags as ratingTags',
      'ratings.comment as ratingComment',
      'ratings.createdAt as ratedAt',
    ]);
}

export const selectOrderViewById = precompileQuery(
  (database, { orderId }: { orderId: string }) =>
    selectOrderViews(database).where('orders.id', '=', orderId),
);

export const selectOrderViewByDate = precompileQuery(
  (database, { userId, date }: { userId: string; date: string }) =>
    selectOrderViews(database)
      .where('orders.userId', '=', userId)
      .where('orders.date', '=', date),
);

export const selectOrderViewsAfterDate = precompileQuery(
  (database, { userId, date }: { userId: string; date: string }) =>
    selectOrderViews(database)
      .where('orders.userId', '=', userId)
      .where('orders.date', '>', date),
);

export function listOrderViews(
  database: Database,
  orderIds: string[],
): Promise<OrderView[]> {
  return selectOrderViews(database)
    .where('orders.id', 'in', toIdList(orderIds))
    .execute();
}
