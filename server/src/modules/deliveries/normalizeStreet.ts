import { splitWords } from '../../utils/text';

const SMALL_ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth';
const SMALL_CARDINALS = 'one two three four five six seven eight nine ten';
const TENS_ORDINALS =
  'tenth twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth';
const TENS_CARDINALS =
  'ten twenty thirty forty fifty sixty seventy eighty ninety';

function enumerateWords(words: string, step: number): [string, number][] {
  return words.split(' ').map((word, index) => [word, (index + 1) * step]);
}

const NUMBERS_BY_WORD = new Map([
  ...enumerateWords(SMALL_ORDINALS, 1),
  ...enumerateWords(SMALL_CARDINALS, 1),
  ...enumerateWords(TENS_ORDINALS, 10),
  ...enumerateWords(TENS_CARDINALS, 10),
]);

const ABBREVIATIONS = new Map(
  Object.entries({
    alley: 'aly',
    av: 'ave',
    avenue: 'ave',
    boulevard: 'blvd',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    fort: 'ft',
    highway: 'hwy',
    lane: 'ln',
    mount: 'mt',
    parkway: 'pkwy',
    place: 'pl',
    plaza: 'plz',
    road: 'rd',
    saint: 'st',
    square: 'sq',
    str: 'st',
    street: 'st',
    terrace: 'ter',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
  }),
);

// A trailing unit, such as ", Apt. 4B", " Suite C" or " #12".
const UNIT_PATTERN =
  /[\s,](?:(?:apt|apartment|unit|suite|ste|floor|fl|room|rm)\b[\s.#]*|#\s*)(?:[a-z]?-?\d[\w-]*|[a-z])$/i;

/** Returns equal text for the usual spellings of a street address, such as "350 Fifth Avenue" and "350 5th Ave.". */
export function normalizeStreet(street: string): string {
  const tokens: (string | number)[] = [];
  for (const word of splitWords(street.replace(UNIT_PATTERN, ''))) {
    const value = NUMBERS_BY_WORD.get(word);
    const previous = tokens.at(-1);
    if (value === undefined)
      tokens.push(
        ABBREVIATIONS.get(word) ?? word.replace(/^(\d+)(?:st|nd|rd|th)$/, '$1'),
      );
    // "Forty-Second" is one number.
    else if (
      typeof previous === 'number' &&
      previous >= 20 &&
      previous % 10 === 0 &&
      value < 10
    )
      tokens.splice(-1, 1, previous + value);
    else tokens.push(value);
  }
  return tokens.join(' ');
}
