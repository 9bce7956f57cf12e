import { hash, randomBytes } from 'node:crypto';
import { createFieldError } from '@noonplate/server/errors';
import type { GatewayCard } from '@noonplate/server/providers/types';
import cardValidator from 'card-validator';
import { TEST_CARD_NUMBERS } from '../client/testCards';

const TOKEN_PATTERN =
  /^tok_[a-p]{16}_([\w -]+)_(\d{4})_(\d{1,2})_(\d{4})_([a-p]{16})$/;

/** Letters only, so that no token can contain a digit sequence that reads as a card number. */
function toLetters(bytes: Buffer): string {
  return bytes
    .toString('hex', 0, 8)
    .replace(/\d/g, digit => String.fromCharCode(103 + Number(digit)));
}

function computeFingerprint(number: string): string {
  return toLetters(hash('sha256', number, 'buffer'));
}

/** The token encodes what `getCard` returns, so the fake stores no cards. */
export function tokenizeCard(card: {
  number: string;
  expMonth: number;
  expYear: number;
}): string {
  const number = card.number.replace(/[\s-]/g, '');
  const validation = cardValidator.number(number);
  if (!validation.isValid || !validation.card)
    throw createFieldError('number', 'invalid', 'must be a valid card number');
  return [
    'tok',
    toLetters(randomBytes(8)),
    validation.card.niceType,
    number.slice(-4),
    card.expMonth,
    card.expYear,
    computeFingerprint(number),
  ].join('_');
}

export function decodeCardToken(providerToken: string): GatewayCard | null {
  const [, brand, last4, expMonth, expYear, fingerprint] =
    TOKEN_PATTERN.exec(providerToken) ?? [];
  return brand && last4 && fingerprint
    ? {
        brand,
        last4,
        expMonth: Number(expMonth),
        expYear: Number(expYear),
        fingerprint,
      }
    : null;
}

export function isDeclinedCard(card: GatewayCard): boolean {
  return card.fingerprint === computeFingerprint(TEST_CARD_NUMBERS.declined);
}

/** Returns a valid Visa number that differs for each `index`. */
export function generateCardNumber(index: number): string {
  const prefix = `4000056${String(index * 37 + 101).padStart(8, '0')}`;
  const candidates = Array.from(
    { length: 10 },
    (_, checkDigit) => prefix + String(checkDigit),
  );
  return candidates
    .filter(number => cardValidator.number(number).isValid)
    .join('');
}
