import type {
  CourierOrder,
  CourierRun,
  DeliverRequest,
} from '@noonplate/contracts';
import type {
  CourierFailReason,
  DeliveryProblem,
} from '@noonplate/contracts/constants';
import type { ApiErrorCode } from './ApiError';

/** `type` is the last segment of the action's route. */
export type CourierAction =
  | { type: 'start' }
  | { type: 'arrive' }
  | { type: 'photo'; fileName: string }
  | { type: 'deliver'; position?: DeliverRequest['position'] }
  | { type: 'fail'; reason: CourierFailReason }
  | { type: 'report'; problem: DeliveryProblem };

export type OrderReference = Pick<CourierOrder, 'id' | 'code'>;

/** Outlives the session, so it holds no customer name, phone or address. */
export interface QueueEntry {
  idempotencyKey: string;
  orderId: string;
  orderCode: string;
  /** The capture instant, in server time. */
  at: string;
  action: CourierAction;
  failedAttemptCount: number;
  /** Set when the server has refused the entry, which is then never sent again. */
  refusalCode?: ApiErrorCode;
}

/** An order with its pending entries applied. */
export interface RunOrder extends CourierOrder {
  hasPendingEntries: boolean;
}

export interface Run extends CourierRun {
  items: RunOrder[];
}
