import type {
  Page,
  ReviewFilter,
  ReviewItem,
  ReviewPage,
  ReviewQuery,
} from '@noonplate/contracts';
import {
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { readOffsetPage } from '../../database/pagination';
import { toContainsPattern } from '../../database/search';
import type { DB } from '../../database/tables';
import { selectMetroOrders } from '../metros/metroOrderRepository';
import type { OrderRecord } from '../orders/orderRepository';
import { MENU_SKIP_REASONS } from '../orders/orderStates';

export type ReviewRow = Omit<
  ReviewItem,
  'dishName' | 'isOpen' | 'canOverride'
> &
  Pick<OrderRecord, 'cutoffAt' | 'paymentStatus'>;
type ScopeQueryBuilder = SelectQueryBuilder<
  DB,
  'orders' | 'preferences',
  object
>;
type ReviewQueryBuilder = SelectQueryBuilder<
  DB,
  'orders' | 'users' | 'preferences',
  ReviewRow
>;

export interface ReviewScope extends ReviewQuery {
  metroId: string;
  date: string;
  /** The dishes whose names contain `search`. */
  matchingDishIds: string[];
}

const FILTER_CONDITIONS: Record<ReviewFilter, RawBuilder<SqlBool>> = {
  all: sql`TRUE`,
  no_meal: sql`(state = 'skipped')`,
  allergies: sql`(JSON_LENGTH(allergens) + JSON_LENGTH(other_allergies) > 0)`,
};

function joinPreferences(
  orders: SelectQueryBuilder<DB, 'orders', object>,
): ScopeQueryBuilder {
  return orders.innerJoin('preferences', 'preferences.userId', 'orders.userId');
}

function selectReviewRows(orders: ScopeQueryBuilder): ReviewQueryBuilder {
  return orders
    .innerJoin('users', 'users.id', 'orders.userId')
    .select([
      'orders.id',
      'state',
      'skipReason',
      'hasAvailableDish',
      'quantity',
      'reason',
      'reasonTag',
      'dishId',
      'cutoffAt',
      'paymentStatus',
    ])
    .select([
      'name as customerName',
      'diets',
      'allergens',
      'otherAllergies',
      'dislikes',
    ]);
}

function selectScope(
  database: Database,
  { metroId, date, search, matchingDishIds }: ReviewScope,
): ScopeQueryBuilder {
  const query = joinPreferences(
    selectMetroOrders(database, metroId, [date]),
  ).where(builder =>
    builder('state', 'not in', ['skipped', 'cancelled']).or(
      'skipReason',
      'in',
      MENU_SKIP_REASONS,
    ),
  );
  return search
    ? query.where(builder =>
        builder(
          sql<string>`(SELECT name FROM users WHERE users.id = orders.user_id)`,
          'like',
          toContainsPattern(search),
        ).or('dishId', 'in', toIdList(matchingDishIds)),
      )
    : query;
}

export async function readReviewPage(
  database: Database,
  scope: ReviewScope,
): Promise<Page<ReviewRow>> {
  const query = selectReviewRows(selectScope(database, scope))
    .where(FILTER_CONDITIONS[scope.filter ?? 'all'])
    .orderBy(FILTER_CONDITIONS.no_meal, 'desc')
    .orderBy(FILTER_CONDITIONS.allergies, 'desc')
    .orderBy('name')
    .orderBy('orders.id');
  if (!scope.search && (scope.filter ?? 'all') === 'all') {
    // These rows sort first, so a page that ends before the last of them needs no other row's name.
    const page = await readOffsetPage(
      query.where(
        sql<SqlBool>`(${FILTER_CONDITIONS.no_meal} OR ${FILTER_CONDITIONS.allergies})`,
      ),
      scope,
    );
    if (page.nextCursor !== null) return page;
  }
  return readOffsetPage(query, scope);
}

export function countReviewRows(
  database: Database,
  scope: ReviewScope,
): Promise<ReviewPage['counts']> {
  const countWhere = (filter: ReviewFilter): RawBuilder<number> =>
    sql`COALESCE(SUM(${FILTER_CONDITIONS[filter]}), 0)`;
  return selectScope(database, scope)
    .select([
      countWhere('all').as('all'),
      countWhere('no_meal').as('noMeal'),
      countWhere('allergies').as('allergies'),
    ])
    .executeTakeFirstOrThrow()
    .then(({ all, noMeal, allergies }) => ({
      all,
      no_meal: noMeal,
      allergies,
    }));
}

export function getReviewRow(
  database: Database,
  orderId: string,
): Promise<ReviewRow> {
  return selectReviewRows(joinPreferences(database.selectFrom('orders')))
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow();
}
