/** "1 meal", "2 meals". */
export function formatCount(
  count: number,
  noun: string,
  pluralNoun = `${noun}s`,
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}
