import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.js';
import type { DocumentSigner } from './adapters/documentSigner.js';
import type { FileStorage } from './adapters/fileStorage.js';
import type { Mailer } from './adapters/mailer.js';
import type { PaymentProvider } from './adapters/paymentProvider.js';
import type { SmsSender } from './adapters/smsSender.js';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { DatabasePool } from './database/pool.js';
import type { TaskRunner } from './threads/threadTasks.js';

export type Adapters = {
  fileStorage: FileStorage;
  mailer: Mailer;
  /** Null disables sign-in by phone. */
  smsSender: SmsSender | null;
  /** Null disables online payment. */
  paymentProvider: PaymentProvider | null;
  /** Null disables sending and signing documents. */
  documentSigner: DocumentSigner | null;
  taskRunner: TaskRunner;
};

/** Everything that an entry point supplies to the application. */
export type Dependencies = Adapters & {
  config: Config;
  pool: DatabasePool;
  db: Database;
  logger: Logger;
  clock: Clock;
};
