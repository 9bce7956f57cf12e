import {
  PLANNING_DAY_COUNT,
  type Schedule,
  type ScheduleRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, createFieldError } from '../../errors';
import { shiftDate } from '../../utils/time';
import { lockPreferences } from '../customers/preferenceRepository';
import { insertSchedule, listSchedules } from '../customers/scheduleRepository';
import { validateScheduleDays } from '../customers/schedules';
import { enqueueMessages } from '../notifications/enqueue';
import { planOrders } from '../planning/planOrders';
import { formatScheduleTerms, getScheduleTerms } from './scheduleTerms';

/** Stores the customer's consent, mails its terms, and plans the first week. */
export function startSchedule(
  { database, clock }: AppContext,
  userId: string,
  request: ScheduleRequest,
): Promise<Schedule> {
  return runTransaction(database, async transaction => {
    await lockPreferences(transaction, [userId]);
    const now = clock.now();
    const days = await validateScheduleDays(transaction, userId, request.days);
    const terms = await getScheduleTerms(transaction, userId, now);
    if ((await listSchedules(transaction, [userId])).length > 0)
      throw new ApiError('invalid_state', 'the schedule has already started');

    const { startDate } = request;
    if (!terms.startDates.includes(startDate)) {
      throw startDate === terms.today
        ? new ApiError(
            'cutoff_passed',
            `the cutoff of startDate ${startDate} has passed`,
            { startDate: 'out_of_range' },
          )
        : createFieldError(
            'startDate',
            'out_of_range',
            `must be ${terms.startDates.join(' or ')}, received ${startDate}`,
          );
    }
    const schedule = { userId, days, startDate, consentedAt: now };
    await insertSchedule(transaction, schedule);
    await enqueueMessages(
      transaction,
      [
        {
          channel: 'mail',
          userId,
          kind: 'schedule_terms',
          title: 'Your Noonplate meal plan',
          text: formatScheduleTerms(terms, schedule),
        },
      ],
      now,
    );
    await planOrders(
      transaction,
      [userId],
      startDate,
      shiftDate(terms.today, PLANNING_DAY_COUNT),
      now,
    );
    return { days, startDate, consentedAt: now.toISOString(), pause: null };
  });
}
