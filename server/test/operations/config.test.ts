import { expect, it } from 'vitest';
import { parseConfig, parseFileStoreConfig } from '../../src/config.js';

const API_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/bitepin',
  SMTP_URL: 'smtps://localhost',
  PUBLIC_URL: 'https://bitepin.test',
};

const S3_ENVIRONMENT = {
  S3_BUCKET: 'bitepin',
  S3_ENDPOINT: 'http://127.0.0.1:8333',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

it.each([
  ['DATABASE_URL', undefined],
  ['SMTP_URL', 'localhost:25'],
  ['PUBLIC_URL', 'bitepin.test'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ ...API_ENVIRONMENT, [name]: value })).toThrow(name);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({ ...API_ENVIRONMENT, PUBLIC_URL: 'https://bitepin.test/' });

  expect(config.PUBLIC_URL).toBe('https://bitepin.test');
});

it.each([
  ['no file store', {}, 'Set FILES_DIRECTORY or S3_BUCKET'],
  ['two file stores', { ...S3_ENVIRONMENT, FILES_DIRECTORY: '/srv' }, 'Set only one'],
  ['a bucket without credentials', { S3_BUCKET: 'bitepin' }, 'S3_SECRET_ACCESS_KEY'],
])('refuses %s', (_description, environment, expectedMessage) => {
  expect(() => parseFileStoreConfig(environment)).toThrow(expectedMessage);
});
