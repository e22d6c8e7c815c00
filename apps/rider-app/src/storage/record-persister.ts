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
  /** Reads the key if it has not been read, then writes it if it differs. Never rejects. */
  synchronize(): Promise<void>;
  /** Synchronizes after each change in memory. */
  start(): Unsubscribe;
}

/** A key is never written before it has been read, so a failed read cannot erase stored records. */
export function createRecordPersister<Value>(
  storage: KeyValueStorage,
  binding: RecordBinding<Value>,
  onResult: (key: string, hasFailed: boolean) => void,
): RecordPersister {
  /** The serialized records that storage holds. Null until the key has been read. */
  let storedText: string | null = null;
  let lastOperation = Promise.resolve();

  async function readRecords(): Promise<string> {
    const text = (await storage.getItem(binding.key)) ?? '';
    binding.restoreRecords(parseRecords(text, binding.schema));
    return text;
  }

  async function readAndWrite() {
    try {
      storedText ??= await readRecords();
      const text = serializeRecords(binding.getRecords());
      if (text !== storedText) await storage.setItem(binding.key, text);
      storedText = text;
      onResult(binding.key, false);
    } catch {
      onResult(binding.key, true);
    }
  }

  function synchronize() {
    lastOperation = lastOperation.then(readAndWrite);
    return lastOperation;
  }

  return { synchronize, start: () => binding.subscribe(() => void synchronize()) };
}
