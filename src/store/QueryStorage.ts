import AsyncStorage from '@react-native-async-storage/async-storage';

import { packRows, unpackRows } from './rowPacking';

const KEY_PREFIX = 'query/';
const INDEX_KEY = `${KEY_PREFIX}index`;
const WRITE_DELAY_MS = 1_000;
const MAX_ENTRY_COUNT = 300;

// Android allows 2 MB per AsyncStorage value and 6 MB in all. A UTF-16 code unit takes at most
// 3 bytes in UTF-8, and nearly all of this JSON takes 1.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 5_000_000;

interface StoredEntry {
  chunks: string[];
  timestamp: number;
}

interface StoredResult {
  data: unknown;
  timestamp: number;
}

type IndexRow = [key: string, chunkCount: number, timestamp: number];

function splitIntoChunks(json: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (json.codePointAt(end - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) end += 1;
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${key}/${chunkIndex}`;
}

/** Keeps the newest query results in AsyncStorage, within Android's size limits. */
export class QueryStorage {
  private entries = new Map<string, StoredEntry>();
  private unsavedResults = new Map<string, StoredResult>();
  /** The values that AsyncStorage holds, by storage key. */
  private writtenValues = new Map<string, string | null>();
  private pinnedKey?: string;
  private writeTimer?: ReturnType<typeof setTimeout>;
  private lastWrite = Promise.resolve();

  async load(): Promise<void> {
    const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(KEY_PREFIX),
    );
    // If the read fails, `clear` must still know which keys to remove.
    this.writtenValues = new Map(storageKeys.map((key) => [key, null]));
    this.writtenValues = new Map(await AsyncStorage.multiGet(storageKeys));

    const index: IndexRow[] = JSON.parse(this.writtenValues.get(INDEX_KEY) ?? '[]');
    for (const [key, chunkCount, timestamp] of index) {
      const chunks = Array.from({ length: chunkCount }, (_, chunkIndex) =>
        this.writtenValues.get(getChunkKey(key, chunkIndex)),
      );
      if (chunks.every((chunk) => typeof chunk === 'string'))
        this.entries.set(key, { chunks, timestamp });
    }
  }

  get(key: string): StoredResult | undefined {
    const unsavedResult = this.unsavedResults.get(key);
    if (unsavedResult) return unsavedResult;
    const entry = this.entries.get(key);
    if (!entry) return undefined;
    return { data: unpackRows(JSON.parse(entry.chunks.join(''))), timestamp: entry.timestamp };
  }

  set(key: string, data: unknown): void {
    this.unsavedResults.set(key, { data, timestamp: Date.now() });
    this.writeTimer ??= setTimeout(() => this.flush(), WRITE_DELAY_MS);
  }

  /** Gives `key` the first claim on the available space, in place of the key pinned before. */
  pin(key: string): void {
    this.pinnedKey = key;
  }

  clear(): Promise<void> {
    this.entries.clear();
    this.unsavedResults.clear();
    return this.flush();
  }

  /** Writes the unsaved results now. Writes run one at a time. */
  flush(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    for (const [key, { data, timestamp }] of this.unsavedResults) {
      const chunks = splitIntoChunks(JSON.stringify(packRows(data)));
      this.entries.set(key, { chunks, timestamp });
    }
    this.unsavedResults.clear();
    this.evictOldestEntries();

    this.lastWrite = this.lastWrite
      .then(() => this.writeChanges())
      .catch((error: unknown) => console.warn('Could not store the query cache', error));
    return this.lastWrite;
  }

  private evictOldestEntries(): void {
    const getPriority = ([key, { timestamp }]: [string, StoredEntry]) =>
      key === this.pinnedKey ? Infinity : timestamp;
    const rankedEntries = [...this.entries].sort((a, b) => getPriority(b) - getPriority(a));
    let remainingLength = MAX_TOTAL_LENGTH;
    rankedEntries.forEach(([key, { chunks }], entryIndex) => {
      const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
      if (entryIndex < MAX_ENTRY_COUNT && length <= remainingLength) remainingLength -= length;
      else this.entries.delete(key);
    });
  }

  private async writeChanges(): Promise<void> {
    const values = new Map<string, string>();
    const index: IndexRow[] = [];
    for (const [key, { chunks, timestamp }] of this.entries) {
      chunks.forEach((chunk, chunkIndex) => values.set(getChunkKey(key, chunkIndex), chunk));
      index.push([key, chunks.length, timestamp]);
    }
    if (index.length > 0) values.set(INDEX_KEY, JSON.stringify(index));

    const obsoleteKeys = [...this.writtenValues.keys()].filter((key) => !values.has(key));
    const changedValues = [...values].filter(
      ([key, value]) => this.writtenValues.get(key) !== value,
    );
    if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
    if (changedValues.length > 0) await AsyncStorage.multiSet(changedValues);
    this.writtenValues = values;
  }
}
