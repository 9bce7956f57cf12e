import { expect, test } from 'vitest';
import { parseZipList } from './parseZipList';

test.each([
  '02134 10001',
  '02134,10001',
  '2134; 10001, 02134.',
  '\uFEFFZIP code\r\n2134\r\n\r\n10001\r\n',
  '"2,134"\n"10,001"',
  '2,134\n10,001',
  '2,134, 10,001',
  '2134.0\r10001.00',
  '\'02134\n="10001"',
  '02134-1234 | 10001 – 0001',
  '21341234\n100010001',
  'Allston, MA 02134\nNew York, NY 10001',
  'zip,city,population\n2134,Allston\tMA,21503\n10001,New York,21102',
  '1,2134,Allston\n2,10001,New York',
  'City\tPopulation\tZip\nAllston, MA\t21,503\t2134\nNew York\t21102\t10001',
  'zip,city,population\n2134,"Allston; MA","21,503"\n10001,New York,21102',
])('parseZipList reads both ZIPs of %j', text => {
  expect(parseZipList({ text })).toMatchObject({
    zips: ['02134', '10001'],
    unreadableValues: [],
  });
});

test.each([
  '2134\t21503\n10001\t21102',
  '02134 Allston 21503\n10001 New York 21102',
  'ZIP,ZIP population\n2134,21503\n10001,21102',
])('parseZipList reads nothing from %j until a column is selected', text => {
  expect(parseZipList({ text })).toMatchObject({
    zips: [],
    columns: [
      { index: 0, isSelected: false },
      { index: 1, isSelected: false },
    ],
  });
  expect(parseZipList({ text, columnIndexes: [0] }).zips).toEqual([
    '02134',
    '10001',
  ]);
});

test('parseZipList reports years, ranges, fractions, typos and rows without a number', () => {
  expect(
    parseZipList({
      text: 'Plan for 2027\n10001 - 10005\n2.134\n1OOO1\n100011\nHarlem\n10002',
    }),
  ).toEqual({
    columns: [],
    zips: ['10002'],
    unreadableValues: [
      '2027',
      '10001-10005',
      '2.134',
      '1OOO1',
      '100011',
      'Harlem',
    ],
  });
});

test('parseZipList rejects an unclosed quotation mark', () => {
  expect(() => parseZipList({ text: '"10001\n10002' })).toThrow(
    'must close every quotation mark',
  );
});
