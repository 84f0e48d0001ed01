import { isPlainObject } from '@reduxjs/toolkit';

/** JSON with sorted keys, because the server may return an object's keys in another order. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, nestedValue: unknown) =>
    isPlainObject(nestedValue) ? Object.entries(nestedValue).sort() : nestedValue,
  );
}

/** The fields of `edited` that differ from `base`. Saving only these keeps someone else's edit. */
export function pickChangedFields<Fields extends object>(
  base: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in edited) {
    if (serializeValue(edited[name]) !== serializeValue(base[name])) changes[name] = edited[name];
  }
  return changes;
}
