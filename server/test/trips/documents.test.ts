import { beforeEach, expect, it } from 'vitest';
import { updateUser } from '../../src/account/users.js';
import { EXPIRED_PLAN } from '../billing/billingFixtures.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  attachDocument,
  createTrip,
  fetchTrip,
  PDF_CONTENT,
  storeDocumentFile,
} from './tripFixtures.js';

let user;
let trip;
let document;

beforeEach(async () => {
  user = await createUser();
  trip = await createTrip(user);
  document = await storeDocumentFile(user);
  await attachDocument(user, trip, document);
});

const downloadFile = () => sendRequest(user, 'GET', `/files/${document.fileKey}`);
const deleteDocument = () =>
  sendRequest(user, 'DELETE', `/trips/${trip.id}/documents/${document.id}`);

it("reports the stored file's type and size", async () => {
  const { documents } = await fetchTrip(user, trip);

  expect(documents).toEqual([
    { ...document, mime: 'application/pdf', sizeBytes: PDF_CONTENT.length },
  ]);
});

it('ignores a repeated attach request', async () => {
  const response = await attachDocument(user, trip, document);

  expect(response.json().documents).toHaveLength(1);
});

it('answers 402 to a new document after the plan has expired', async () => {
  await updateUser(db, user.id, EXPIRED_PLAN);

  const response = await attachDocument(user, trip, await storeDocumentFile(user));

  expect(response.statusCode).toBe(402);
});

it('serves the file after the plan has expired', async () => {
  await updateUser(db, user.id, EXPIRED_PLAN);

  expect((await downloadFile()).rawPayload).toEqual(PDF_CONTENT);
});

it('renames a document', async () => {
  const response = await sendRequest(user, 'PATCH', `/trips/${trip.id}/documents/${document.id}`, {
    name: ' Return flight ',
  });

  expect(response.json().documents[0].name).toBe('Return flight');
});

it('deletes the file with its document', async () => {
  await deleteDocument();

  expect((await downloadFile()).statusCode).toBe(404);
});

it('deletes the file with its trip', async () => {
  await sendRequest(user, 'DELETE', `/trips/${trip.id}`);

  expect((await downloadFile()).statusCode).toBe(404);
});

it('keeps a file that another trip references', async () => {
  await attachDocument(user, await createTrip(user), document);

  await deleteDocument();

  expect((await downloadFile()).statusCode).toBe(200);
});
