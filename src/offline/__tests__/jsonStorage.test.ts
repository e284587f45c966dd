import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { CHUNK_LENGTH, openJsonStorage } from '../jsonStorage';

// In JSON the opening quote shifts each pair by one, so a pair straddles the chunk boundary.
const LONG_TEXT = '🍜'.repeat(CHUNK_LENGTH);

it('reads back a value that spans several entries', async () => {
  const storage = openJsonStorage(randomUUID());

  await storage.write('places', LONG_TEXT);

  expect(await storage.read('places')).toBe(LONG_TEXT);
});

it('never splits a surrogate pair between entries', async () => {
  const databaseName = randomUUID();
  const rawStorage = createAsyncStorage(databaseName);

  await openJsonStorage(databaseName).write('places', LONG_TEXT);

  const entries = Object.values(await rawStorage.getMany(await rawStorage.getAllKeys()));
  expect(entries.map(entry => entry.isWellFormed())).toEqual([true, true, true, true]);
});

it('reads only the new value after a shorter one replaces a longer one', async () => {
  const storage = openJsonStorage(randomUUID());
  await storage.write('places', LONG_TEXT);

  await storage.write('places', 'short');

  expect(await storage.read('places')).toBe('short');
});
