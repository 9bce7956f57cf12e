import {
  type MetroAttention,
  PLANNED_STATES,
  PLANNING_DAY_COUNT,
} from '@noonplate/contracts';
import { addMinutes } from 'date-fns';
import type { Database } from '../../../database/connection';
import { listDates } from '../../../utils/time';
import {
  computeCutoffTime,
  FULFILLMENT_STATES,
} from '../../orders/orderStates';
import {
  listMetroCouriers,
  listOverduePickupCourierIds,
} from '../dispatch/adminCourierRepository';
import { sumDelayedCounts } from '../dispatch/adminOrderRepository';
import type { MetroToday } from '../dispatch/metroToday';
import { listMissingMenuDates } from './attentionRepository';
import { countOrdersByState, type StateGroup } from './totalsRepository';

// Earlier than this before the cutoff, couriers are normally still off duty.
const DUTY_LEAD_MINUTES = 60;

export async function getMetroStatus(
  database: Database,
  today: MetroToday,
  now: Date,
): Promise<{ stateGroups: StateGroup[]; attention: MetroAttention }> {
  const { metroId, timezone, isActive } = today;
  const openDates = listDates(today.date, PLANNING_DAY_COUNT + 1).filter(
    date => computeCutoffTime(date, timezone) > now,
  );
  const [stateGroups, couriers, overdueCourierIds, missingMenuDates] =
    await Promise.all([
      countOrdersByState(database, today, now),
      listMetroCouriers(database, metroId),
      listOverduePickupCourierIds(database, today, now),
      isActive ? listMissingMenuDates(database, metroId, openDates) : [],
    ]);
  const hasDueOrders = stateGroups.some(
    ({ state, cutoffAt }) =>
      [...PLANNED_STATES, ...FULFILLMENT_STATES].includes(state) &&
      cutoffAt <= addMinutes(now, DUTY_LEAD_MINUTES),
  );
  return {
    stateGroups,
    attention: {
      ...sumDelayedCounts(stateGroups),
      overduePickupCount: overdueCourierIds.length,
      missingMenuDates,
      needsCourier: hasDueOrders && !couriers.some(({ isOnDuty }) => isOnDuty),
    },
  };
}
