import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Android reads at most about 2 MB an entry, and a UTF-16 unit takes up to 3 bytes in UTF-8. */
export const CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

export interface JsonStorage {
  read<Value>(key: string): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
  listKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

const COUNT_PREFIX = 'count:';
const getChunkKey = (key: string, index: number): string => `chunk:${index}:${key}`;

/** Splits `text` without separating a surrogate pair, which native storage would corrupt. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Opens a database of JSON values of any size. Operations run in the order of their calls. */
export function openJsonStorage(databaseName: string): JsonStorage {
  const storage = createAsyncStorage(databaseName);
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readValue<Value>(key: string): Promise<Value | undefined> {
    const chunkCount = Number(await storage.getItem(COUNT_PREFIX + key));
    if (chunkCount === 0) return undefined;
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
    const chunks = await storage.getMany(chunkKeys);
    return JSON.parse(chunkKeys.map(chunkKey => chunks[chunkKey]).join(''));
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    const chunks = splitIntoChunks(JSON.stringify(value));
    // setMany is one transaction, so the count always matches the chunks.
    return storage.setMany({
      [COUNT_PREFIX + key]: String(chunks.length),
      ...Object.fromEntries(chunks.map((chunk, index) => [getChunkKey(key, index), chunk])),
    });
  }

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(COUNT_PREFIX))
      .map(key => key.slice(COUNT_PREFIX.length));
  }

  return {
    read: key => runInOrder(() => readValue(key)),
    write: (key, value) => runInOrder(() => writeValue(key, value)),
    listKeys: () => runInOrder(listKeys),
    clear: () => runInOrder(() => storage.clear()),
  };
}
