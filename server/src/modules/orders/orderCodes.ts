import { countCodes, decodeCode, encodeCode } from '../../utils/codes';

const ORDER_CODE_LENGTH = 4;
// Coprime to the number of codes: adjacent ids get dissimilar codes, and a code repeats only every 923,521 ids.
const ORDER_CODE_MULTIPLIER = 570_767;
// The multiplier's inverse modulo the number of codes.
const ORDER_CODE_INVERSE = 59_123;

export function getOrderCode(orderId: string): string {
  return encodeCode(Number(orderId) * ORDER_CODE_MULTIPLIER, ORDER_CODE_LENGTH);
}

/** Returns the ids up to `maxId` for which `getOrderCode` returns `code`. */
export function listOrderIdsWithCode(code: string, maxId: number): number[] {
  const value = decodeCode(code);
  if (value === undefined || code.length !== ORDER_CODE_LENGTH) return [];
  const codeCount = countCodes(ORDER_CODE_LENGTH);
  const ids: number[] = [];
  for (
    let id = (value * ORDER_CODE_INVERSE) % codeCount;
    id <= maxId;
    id += codeCount
  )
    ids.push(id);
  return ids;
}
