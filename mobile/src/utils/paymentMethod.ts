import type { PaymentMethod } from '@noonplate/contracts';

export function formatCardName({ brand, last4 }: PaymentMethod): string {
  return `${brand} ending ${last4}`;
}

export function formatCardExpiry({
  expMonth,
  expYear,
  expiryStatus,
}: PaymentMethod): string {
  const verb = expiryStatus === 'expired' ? 'Expired' : 'Expires';
  return `${verb} ${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
}
