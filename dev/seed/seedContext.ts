import type { AppContext } from '@noonplate/server/context';
import type { FakeClock } from '../fakes/fakeClock';

export interface SeedContext extends AppContext {
  clock: FakeClock;
}

export const SEED_TIMEZONE = 'America/New_York';
