import { flattenObject, mapValues } from 'es-toolkit';
import * as en from '../en';
import * as es from '../es';

function listPlaceholdersByKey(translations) {
  return mapValues(flattenObject({ ...translations }), text =>
    [...new Set(text.match(/{{\w+/g))].sort(),
  );
}

it('gives every Spanish text the placeholders of its English text', () => {
  expect(listPlaceholdersByKey(es)).toEqual(listPlaceholdersByKey(en));
});
