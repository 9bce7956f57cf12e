import type { Tracking } from '@noonplate/contracts';
import type { OrderState } from '@noonplate/contracts/constants';
import { isInProgress } from './deliveryStates';

const DELIVERY_SEQUENCE: OrderState[] = [
  'locked',
  'preparing',
  'out_for_delivery',
  'delivered',
];

export interface TimelineStep {
  state: OrderState;
  status: 'done' | 'current' | 'upcoming' | 'failed';
  localTime?: string;
}

/**
 * A failed order lists only its recorded events. Any other lists the whole sequence, in which a
 * step that was passed without an event is done but has no time.
 */
export function buildTimelineSteps(tracking: Tracking): TimelineStep[] {
  if (tracking.state === 'failed') {
    return tracking.timeline.map(({ state, localTime }) => ({
      state,
      localTime,
      status: state === 'failed' ? 'failed' : 'done',
    }));
  }
  const currentIndex = DELIVERY_SEQUENCE.indexOf(tracking.state);
  return DELIVERY_SEQUENCE.map((state, index) => {
    if (index > currentIndex) {
      return { state, status: 'upcoming' };
    }
    return {
      state,
      status:
        index === currentIndex && isInProgress(tracking) ? 'current' : 'done',
      localTime: tracking.timeline.find(event => event.state === state)
        ?.localTime,
    };
  });
}
