/** "1 meal", "2 meals". */
export function formatCount(
  count: number,
  noun: string,
  pluralNoun = `${noun}s`,
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}

/** "milk, eggs or soy". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], conjunction: 'and' | 'or'): string {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(` ${conjunction} `);
}

/** Trims `text` and removes its thousands separators. A decimal comma stays. */
export function normalizeNumberText(text: string): string {
  return text.trim().replace(/,(?=\d{3}(?!\d))/g, '');
}
