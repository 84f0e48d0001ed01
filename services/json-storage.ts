import type { KeyValueStorage } from './device';

/** Null when the key is missing or its value cannot be read. The value is left in place. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Skips unreadable values, so that one corrupt record does not hide the others. */
export async function readAllJson<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Value[]> {
  const keys = await listKeys(storage, prefix);
  const values = await Promise.all(keys.map(key => readJson<Value>(storage, key)));
  return values.filter(value => value !== null);
}

/** For a write or a cleanup whose failure loses nothing. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}
