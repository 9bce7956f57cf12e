import { formatCount } from './text';

export function describeOpening(waitingCount: number): string {
  return waitingCount === 0
    ? 'Nobody is on the waitlist there.'
    : `We'll email ${formatCount(waitingCount, 'person', 'people')} on the waitlist.`;
}

export function describeSuspension(customerCount: number): string {
  return customerCount === 0
    ? 'No customer has an address there.'
    : `This affects ${formatCount(customerCount, 'customer')}. We'll skip their upcoming meals there, pause their deliveries and tell them. Meals past the cutoff are still delivered, unless you stop them in Dispatch.`;
}
