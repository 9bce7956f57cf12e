import type { Schedule } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { listSchedules } from '../customers/scheduleRepository';
import { getCurrentDay } from '../orders/currentDay';
import type { Actor } from '../users/types';

export async function getSchedule(
  { database, clock }: AppContext,
  customer: Pick<Actor, 'id' | 'timezone'>,
): Promise<Schedule> {
  const [schedule] = await listSchedules(database, [customer.id]);
  const {
    days,
    startDate,
    consentedAt,
    pauseStartDate,
    pauseEndDate,
    pauseReason,
  } = requireFound(schedule, 'schedule');
  const hasPauseEnded =
    pauseEndDate !== null &&
    pauseEndDate < (await getCurrentDay(database, customer, clock.now())).date;
  return {
    days,
    startDate,
    consentedAt: consentedAt.toISOString(),
    pause:
      pauseStartDate && pauseReason && !hasPauseEnded
        ? {
            startDate: pauseStartDate,
            endDate: pauseEndDate,
            reason: pauseReason,
          }
        : null,
  };
}
