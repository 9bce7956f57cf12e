const usdFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

/** 1250 becomes "$12.50". */
export function formatCents(amountCents: number): string {
  return usdFormat.format(amountCents / 100);
}
