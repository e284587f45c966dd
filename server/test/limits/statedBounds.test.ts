import { expect, it } from 'vitest';
import { operations } from '../support/openApi.js';

const FIXED_LENGTH_FORMATS = ['uuid', 'date'];
const UNBOUNDED_QUANTIFIER_PATTERN = /[*+]|,\}/;

function isBoundedPattern(pattern = '') {
  return (
    pattern.startsWith('^') && pattern.endsWith('$') && !UNBOUNDED_QUANTIFIER_PATTERN.test(pattern)
  );
}

function hasStatedBound(schema) {
  switch (schema.type) {
    case 'string':
      return (
        'maxLength' in schema ||
        'enum' in schema ||
        FIXED_LENGTH_FORMATS.includes(schema.format) ||
        isBoundedPattern(schema.pattern)
      );
    case 'number':
    case 'integer':
      // Zod gives an integer without bounds those of a safe integer.
      return (
        (schema.minimum ?? schema.exclusiveMinimum) > Number.MIN_SAFE_INTEGER &&
        (schema.maximum ?? schema.exclusiveMaximum) < Number.MAX_SAFE_INTEGER
      );
    case 'array':
      return 'maxItems' in schema;
    case 'object':
      return !schema.additionalProperties;
    default:
      return schema.type === 'boolean' || schema.type === 'null';
  }
}

it.each(operations)('states a bound for every request field of $route', ({ fields }) => {
  const unboundedFields = fields.filter(field => !hasStatedBound(field.schema));

  expect(unboundedFields).toEqual([]);
});
