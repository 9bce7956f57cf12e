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

export function generateCode(length: number): string {
  return encodeCode(randomInt(CODE_ALPHABET.length ** length), length);
}
