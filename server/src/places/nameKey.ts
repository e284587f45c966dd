import { normalizeName } from '../venues/names.js';

/** Normalization can lengthen a name past the 2,704 bytes of a btree entry. */
const MAX_NAME_KEY_LENGTH = 200;

/** The value of `places.nameKey`. Names that normalize alike have the same key. */
export function getNameKey(name: string): string {
  return normalizeName(name).slice(0, MAX_NAME_KEY_LENGTH).toWellFormed();
}

export function addNameKey<Values extends { name: string }>(
  values: Values,
): Values & { nameKey: string } {
  return { ...values, nameKey: getNameKey(values.name) };
}
