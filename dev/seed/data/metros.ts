import type { SeedMetro } from './types';

/** Index 0 is the metro of `SEED_CUSTOMERS`. */
export const SEED_METROS: SeedMetro[] = [
  { name: 'New York', kitchenZip: '10018' },
  { name: 'Boston', kitchenZip: '02110' },
  { name: 'Chicago', kitchenZip: '60602' },
  { name: 'Houston', kitchenZip: '77002' },
  { name: 'Phoenix', kitchenZip: '85004' },
  { name: 'Los Angeles', kitchenZip: '90013' },
  { name: 'San Francisco', kitchenZip: '94103' },
  { name: 'Seattle', kitchenZip: '98101' },
];
