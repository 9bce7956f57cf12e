import type {
  Allergen,
  DeliveryAddress,
  RatingTag,
} from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batchedLookup';
import type { DishContent } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { precompileQuery } from '../../database/precompiledQuery';
import type { DB } from '../../database/tables';
import { groupToMap } from '../../utils/collections';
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
  /** The customer's allergies. Null unless the order is recalled. */
  allergens: Allergen[] | null;
  otherAllergies: string[] | null;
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
    .leftJoin('preferences', join =>
      // A NULL key skips the index lookup.
      join.on(
        'preferences.userId',
        '=',
        sql<string>`IF(orders.is_recalled, orders.user_id, NULL)`,
      ),
    )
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
      'preferences.allergens',
      'preferences.otherAllergies',
    ]);
}

const selectOrderViewsByIds = precompileQuery(
  (database, { orderIds }: { orderIds: number[] }) =>
    selectOrderViews(database).where(
      'orders.id',
      'in',
      sql<string>`(${orderIds})`,
    ),
);

const selectOrderViewsByDate = precompileQuery(
  (database, { userIds, date }: { userIds: number[]; date: string }) =>
    selectOrderViews(database)
      .where('orders.userId', 'in', sql<string>`(${userIds})`)
      .where('orders.date', '=', date),
);

export const selectOrderViewsAfterDate = precompileQuery(
  (database, { userId, date }: { userId: string; date: string }) =>
    selectOrderViews(database)
      .where('orders.userId', '=', userId)
      .where('orders.date', '>', date),
);

export async function listOrderViews(
  database: Database,
  orderIds: readonly string[],
): Promise<OrderView[]> {
  return orderIds.length > 0
    ? selectOrderViewsByIds(database, { orderIds: orderIds.map(Number) })
    : [];
}

export const findOrderView = defineBatchedLookup(
  listOrderViews,
  view => view.id,
);

const DATE_LENGTH = 'YYYY-MM-DD'.length;

const findByDateAndUser = defineBatchedLookup(
  async (database, keys) => {
    const keysByDate = groupToMap(keys, key => key.slice(0, DATE_LENGTH));
    const views = await Promise.all(
      Array.from(keysByDate, ([date, dateKeys]) =>
        selectOrderViewsByDate(database, {
          date,
          userIds: dateKeys.map(key => Number(key.slice(DATE_LENGTH))),
        }),
      ),
    );
    return views.flat();
  },
  view => view.date + view.userId,
);

export function findOrderViewByDate(
  database: Database,
  userId: string,
  date: string,
): Promise<OrderView | undefined> {
  return findByDateAndUser(database, date + userId);
}
