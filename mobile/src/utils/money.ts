import { normalizeNumberText } from './text';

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

/** Accepts "12", "$12.50" and "12,50". NaN for other text. */
export function parsePriceCents(text: string): number {
  const match = /^\$?\s*(\d+)(?:[.,](\d{0,2}))?\s*(?:\$|usd)?$/i.exec(
    normalizeNumberText(text),
  );
  return Number(match?.[1]) * 100 + Number((match?.[2] ?? '').padEnd(2, '0'));
}
