import {
  LIMITS,
  type ZipListPreview,
  type ZipListRequest,
} from '@noonplate/contracts';
import { parse } from 'csv-parse/sync';
import { compact, maxBy, uniq } from 'es-toolkit';
import { createFieldError } from '../../../errors';

/** A word with a digit. `zip` is undefined when it is no spelling of a ZIP. */
interface Token {
  text: string;
  zip: string | undefined;
}

interface Cell {
  text: string;
  tokens: Token[];
}

type ZipList = Pick<ZipListPreview, 'columns' | 'unreadableValues'> & {
  zips: string[];
};

/** In order of precedence: a tab-separated cell can contain any of the others. */
const DELIMITERS = ['\t', ';', '|', ','];
const HEADER_PATTERN = /zip|post(?:al)? ?code|postal|zcta/i;
const THOUSANDS_PATTERN = /(?<![\d.-])(\d{1,2}),(\d{3})(?![\d-])/g;
const TOKEN_ZIP_PATTERN = /^(?:(\d{3,5})(?:-\d{4})?|(\d{4,5})\d{4})(?:\.0+)?$/;
const EXCERPT_LENGTH = 40;

function parseCell(text: string): Cell {
  // Beside words, a short number can be a year or a house number, so it gets no leading zeros.
  const hasLetters = /\p{L}/u.test(text);
  const tokens = text
    .split(/[\s,;|/:"'‘’“”()[\]=•*]+/)
    .filter(word => /\d/.test(word))
    .map(word => {
      const match = TOKEN_ZIP_PATTERN.exec(word.replace(/\.$/, ''));
      const digits = match?.[1] ?? match?.[2];
      return {
        text: word,
        zip:
          hasLetters && digits?.length !== 5
            ? undefined
            : digits?.padStart(5, '0'),
      };
    });
  return { text: text.trim(), tokens };
}

function splitRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_quotes: true,
      relax_column_count: true,
    });
  } catch {
    throw createFieldError(
      'text',
      'invalid',
      'must close every quotation mark',
    );
  }
}

/** Returns the delimiter that occurs on the most lines. */
function findDelimiter(text: string): string | undefined {
  const lines = text.replace(/"[^"]*"/g, '').split(/[\r\n]+/);
  const countLines = (delimiter: string): number =>
    lines.filter(line => line.includes(delimiter)).length;
  return maxBy(
    DELIMITERS.filter(delimiter => countLines(delimiter) > 0),
    countLines,
  );
}

function parseRows(input: string): Cell[][] {
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?<=\d) ?[\p{Pd}−] ?(?=\d)/gu, '-')
    .replace(THOUSANDS_PATTERN, '$1$2');
  const delimiter = findDelimiter(text);
  return splitRecords(text, delimiter ?? '\t')
    .map(record =>
      record
        .map(parseCell)
        // Without a delimiter, the numbers of a line are its columns.
        .flatMap(cell =>
          delimiter || cell.tokens.length < 2
            ? cell
            : cell.tokens.map(token => ({ text: token.text, tokens: [token] })),
        ),
    )
    .filter(row => row.some(cell => cell.text));
}

function hasZip(cell: Cell | undefined): boolean {
  return cell?.tokens.some(token => token.zip) ?? false;
}

function readColumns(
  rows: Cell[][],
  isSelected: (index: number) => boolean,
): Omit<ZipList, 'columns'> {
  const tokens = rows.flatMap((row): Token[] => {
    const rowTokens = row.flatMap((cell, index) =>
      isSelected(index) ? cell.tokens : [],
    );
    return rowTokens.length > 0
      ? rowTokens
      : [
          {
            text: compact(row.map(cell => cell.text)).join(' '),
            zip: undefined,
          },
        ];
  });
  const zips = uniq(compact(tokens.map(token => token.zip)));
  if (zips.length > LIMITS.zipListCount)
    throw createFieldError(
      'text',
      'too_many',
      `must contain at most ${LIMITS.zipListCount} ZIPs, received ${zips.length}`,
    );
  return {
    zips,
    unreadableValues: uniq(
      tokens
        .filter(token => !token.zip)
        .map(token => token.text.slice(0, EXCERPT_LENGTH)),
    ),
  };
}

/**
 * Reads a typed list or a pasted table. When several columns could hold ZIPs and no single header
 * names one, nothing is read until `columnIndexes` selects among them.
 */
export function parseZipList({ text, columnIndexes }: ZipListRequest): ZipList {
  const allRows = parseRows(text);
  const candidateIndexes = uniq(
    allRows.flatMap(row =>
      row.flatMap((cell, index) => (hasZip(cell) ? index : [])),
    ),
  ).sort((a, b) => a - b);
  const header = allRows.find(
    row =>
      !row.some(hasZip) &&
      row.some(cell => HEADER_PATTERN.test(cell.text)) &&
      candidateIndexes.every(index => row[index]?.text),
  );
  const rows = allRows.filter(row => row !== header);
  if (allRows.length === 1 || candidateIndexes.length === 0)
    return { columns: [], ...readColumns(rows, () => true) };

  const namedIndexes = candidateIndexes.filter(index =>
    HEADER_PATTERN.test(header?.[index]?.text ?? ''),
  );
  if (candidateIndexes.length === 1 && (!header || namedIndexes.length === 1))
    return {
      columns: [],
      ...readColumns(rows, index => index === candidateIndexes[0]),
    };

  const selectedIndexes = new Set(
    columnIndexes ?? (namedIndexes.length === 1 ? namedIndexes : []),
  );
  return {
    columns: candidateIndexes.map(index => ({
      index,
      label: (
        header?.[index]?.text ??
        `${rows.find(row => hasZip(row[index]))?.[index]?.text ?? ''}…`
      ).slice(0, EXCERPT_LENGTH),
      isSelected: selectedIndexes.has(index),
    })),
    ...readColumns(selectedIndexes.size > 0 ? rows : [], index =>
      selectedIndexes.has(index),
    ),
  };
}
