import { and, eq, type SQL } from 'drizzle-orm';
import { requireActivePlan } from '../billing/plans.js';
import type { Queryable } from '../db/client.js';
import { tripDocuments, type TripRow } from '../db/schema/trips.js';
import { deleteFiles } from '../files/fileDeletion.js';
import { getFile } from '../files/files.js';
import { createNotFoundError } from '../http/errors.js';
import { requireWithinLimit } from './limits.js';
import type { NewDocument } from './schemas.js';

function buildDocumentCondition(trip: TripRow, documentId: string): SQL | undefined {
  return and(eq(tripDocuments.tripId, trip.id), eq(tripDocuments.id, documentId));
}

export async function attachDocument(
  tx: Queryable,
  trip: TripRow,
  document: NewDocument,
): Promise<void> {
  const isAttached =
    (await tx.$count(tripDocuments, buildDocumentCondition(trip, document.id))) > 0;
  if (isAttached) return;
  await requireActivePlan(tx, trip.userId);
  const file = await getFile(tx, trip.userId, document.fileKey);
  await tx.insert(tripDocuments).values({ ...document, fileKey: file.key, tripId: trip.id });
  const documentCount = await tx.$count(tripDocuments, eq(tripDocuments.tripId, trip.id));
  requireWithinLimit('documentsPerTrip', documentCount);
}

export async function renameDocument(
  tx: Queryable,
  trip: TripRow,
  documentId: string,
  name: string,
): Promise<void> {
  const { rowCount } = await tx
    .update(tripDocuments)
    .set({ name })
    .where(buildDocumentCondition(trip, documentId));
  if (!rowCount) throw createNotFoundError('document', documentId);
}

export async function deleteDocument(
  tx: Queryable,
  trip: TripRow,
  documentId: string,
): Promise<void> {
  const [document] = await tx
    .delete(tripDocuments)
    .where(buildDocumentCondition(trip, documentId))
    .returning();
  if (!document) throw createNotFoundError('document', documentId);
  await deleteFiles(tx, trip.userId, [document.fileKey]);
}
