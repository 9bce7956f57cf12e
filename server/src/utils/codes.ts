import { randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are misread for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Encodes `value` modulo the number of codes of that length. */
export function encodeCode(value: number, length: number): string {
  let code = '';
  for (
    let remainder = value;
    code.length < length;
    remainder = Math.floor(remainder / CODE_ALPHABET.length)
  ) {
    code += CODE_ALPHABET.charAt(remainder % CODE_ALPHABET.length);
  }
  return code;
}

/** The inverse of `encodeCode`. Undefined if `code` has a character outside the alphabet. */
export function decodeCode(code: string): number | undefined {
  const digits = Array.from(code, character =>
    CODE_ALPHABET.indexOf(character),
  );
  return digits.includes(-1)
    ? undefined
    : digits.reduceRight(
        (value, digit) => value * CODE_ALPHABET.length + digit,
        0,
      );
}

export function countCodes(length: number): number {
  return CODE_ALPHABET.length ** length;
}

export function generateCode(length: number): string {
  return encodeCode(randomInt(countCodes(length)), length);
}
