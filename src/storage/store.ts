import type { FileStore } from '../platform/types';
import type { Grader } from './results';
import type { Db } from './schema';

export interface StoreTools {
  files: FileStore;
  grade: Grader;
  now: () => number;
  newId: () => string;
}

export interface Store extends StoreTools {
  db: Db;
  /** Runs one change as one transaction, then removes the files that it discarded and tells the subscribers. */
  change<T>(work: (trx: Db) => Promise<T>): Promise<T>;
}
