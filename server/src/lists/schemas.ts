import { z } from 'zod';
import { listKind } from '../db/schema/lists.js';
import { createTextSchema } from '../http/schemas.js';

export const MAX_LIST_NAME_LENGTH = 60;

const listKindSchema = z.enum(listKind.enumValues).meta({ id: 'ListKind' });
const listNameSchema = createTextSchema(MAX_LIST_NAME_LENGTH).min(1);

export const listSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: listKindSchema,
    isShared: z.boolean(),
    shareSlug: z.string().nullable(),
    shareUrl: z.string().nullable(),
    placeIds: z.array(z.uuid()).describe("In the list's order."),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'List' });

export const newListSchema = z
  .object({ id: z.uuid(), name: listNameSchema, kind: listKindSchema })
  .meta({ id: 'NewList' });

export const listChangesSchema = z
  .object({ name: listNameSchema, kind: listKindSchema })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Expected at least one field')
  .meta({ id: 'ListChanges' });

export type List = z.infer<typeof listSchema>;
export type NewList = z.infer<typeof newListSchema>;
export type ListChanges = z.infer<typeof listChangesSchema>;
