/** Returns one trimmed line without control characters or unpaired surrogates. */
export function normalizeLine(text: string): string {
  return text
    .toWellFormed()
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Like `normalizeLine`, but keeps line breaks. Blank text becomes null. */
export function normalizeOptionalText(
  text: string | null | undefined,
): string | null {
  return (
    (text ?? '')
      .split(/\r\n?|\n/)
      .map(normalizeLine)
      .join('\n')
      .trim() || null
  );
}

/** Also removes the invisible direction marks and zero-width characters that a pasted address can contain. */
export function normalizeEmail(email: string): string {
  return normalizeLine(email.replace(/\p{Cf}/gu, '')).toLowerCase();
}

/** Splits text into lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\p{M}'’]/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
