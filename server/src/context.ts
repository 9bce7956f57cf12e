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
  /** Signs photo URLs, and keys the hashes of verification codes and rate limit subjects. */
  urlSigningSecret: string;
  /** Maximum number of concurrent gateway calls per process. */
  paymentConcurrency: number;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string;
  termsUrl?: string;
  privacyUrl?: string;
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
