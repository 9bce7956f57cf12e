import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type {
  Clock,
  Mailer,
  OperatorProviders,
  PhotoStore,
} from './providers/types';

export interface Settings {
  /** Base URL under which clients reach the API, without a trailing slash. */
  publicUrl: string;
  urlSigningSecret: string;
  /** Maximum number of concurrent gateway calls per job and worker. */
  paymentConcurrency: number;
}

/** The dependencies of every use case. Each entry point builds one. */
export interface AppContext extends OperatorProviders {
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  photoStore: PhotoStore;
  settings: Settings;
}
