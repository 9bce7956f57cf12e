const usdFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

/** 1250 becomes "$12.50". */
export function formatCents(amountCents: number): string {
  return usdFormat.format(amountCents / 100);
}

/** "$12.50", or "4 × $12.50" when `quantity` exceeds 1. */
export function formatUnitPrice(priceCents: number, quantity: number): string {
  return `${quantity > 1 ? `${quantity} × ` : ''}${formatCents(priceCents)}`;
}
