import { BROOKLYN_CUSTOMERS } from './customersBrooklyn';
import { MANHATTAN_CUSTOMERS } from './customersManhattan';
import { MIDTOWN_CUSTOMERS } from './customersMidtown';
import { QUEENS_CUSTOMERS } from './customersQueens';
import type { SeedCustomer } from './types';

/** New York customers. Index 0 is the main demo customer. */
export const SEED_CUSTOMERS: SeedCustomer[] = [
  ...MIDTOWN_CUSTOMERS,
  ...MANHATTAN_CUSTOMERS,
  ...BROOKLYN_CUSTOMERS,
  ...QUEENS_CUSTOMERS,
];
