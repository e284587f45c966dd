import { randomInt, randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { findCode } from '../../dev/smtpSink.js';
import { app, createUser, sentEmails } from '../support/testApp.js';

export const PASSWORD = 'correct horse battery';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A client address for `inject`, so that one test's requests do not count against another's. */
function createIpAddress() {
  return `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

export async function createUserWithPassword() {
  return createUser({ passwordHash: await hash(PASSWORD) });
}

export function sendPublicRequest(url, payload, remoteAddress = createIpAddress()) {
  return app.inject({ method: 'POST', url, payload, remoteAddress });
}

export function getLastEmail(email) {
  return sentEmails.findLast(({ to }) => to === email);
}

export function getLastCode(email) {
  return findCode(getLastEmail(email).subject);
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function receiveCode(email) {
  await sendPublicRequest('/auth/code/request', { email });
  return getLastCode(email);
}

export function submitCode(email, code) {
  return sendPublicRequest('/auth/code/verify', { email, code });
}

export function submitPassword(email, password) {
  return sendPublicRequest('/auth/login', { email, password });
}

export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}
