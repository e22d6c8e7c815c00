import type * as z from 'zod/mini';

import type { KeyValueStorage, Unsubscribe } from '../device/device.types';
import { parseRecords, serializeRecords } from './record-format';

/** Connects a list of records in memory to one storage key. */
export interface RecordBinding<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
  getRecords(): readonly Value[];
  /** Merges stored records into memory. What is already in memory is newer, and wins. */
  restoreRecords(records: Value[]): void;
  subscribe(listener: () => void): Unsubscribe;
}

export interface RecordPersister {
  /** Restores the key's records if it has not been read. `synchronize` reports a failure. */
  read(): Promise<void>;
  /** Reads the key if it has not been read, then writes it if it differs. Never rejects. */
  synchronize(): Promise<void>;
  /** Writes what is in memory, discarding any stored records that could not be read. */
  overwrite(): Promise<void>;
  /** Synchronizes after each change in memory. */
  start(): Unsubscribe;
}

/** A key is never written before it has been read, so a failed read cannot erase stored records. */
export function createRecordPersister<Value>(
  storage: KeyValueStorage,
  binding: RecordBinding<Value>,
  onResult: (key: string, hasFailed: boolean) => void,
): RecordPersister {
  let needsRead = true;
  /** The serialized records that storage holds. Null while that is unknown. */
  let storedText: string | null = null;
  let lastOperation = Promise.resolve();

  async function readRecords() {
    if (!needsRead) return;
    storedText = (await storage.getItem(binding.key)) ?? '';
    needsRead = false;
    binding.restoreRecords(parseRecords(storedText, binding.schema));
  }

  async function readAndWrite() {
    try {
      await readRecords();
      const text = serializeRecords(binding.getRecords());
      if (text !== storedText) await storage.setItem(binding.key, text);
      storedText = text;
      onResult(binding.key, false);
    } catch {
      onResult(binding.key, true);
    }
  }

  function enqueueOperation(operation: () => Promise<void>) {
    lastOperation = lastOperation.then(operation);
    return lastOperation;
  }

  const synchronize = () => enqueueOperation(readAndWrite);
  return {
    read: () => enqueueOperation(() => readRecords().catch(() => undefined)),
    synchronize,
    overwrite() {
      needsRead = false;
      return synchronize();
    },
    start: () => binding.subscribe(() => void synchronize()),
  };
}
