import { t } from 'i18next';
import type { StoredFile } from '../../services/files';
import { getErrorCode } from '../errors';
import type { NewSourceInput, Source } from '../schema';
import { uploadFile } from '../uploadFile';
import type { WriteContext, WriteHandlers } from '../writeHandler';
import { storeSource } from './sourceList';

export type NewSourceWrite =
  | { type: 'addLink'; newId: string; text: string; createdAt: string }
  | { type: 'addScreenshot'; newId: string; file: StoredFile; createdAt: string };

export type SourceWrite =
  | NewSourceWrite
  | { type: 'discardSource'; sourceId: string }
  | { type: 'deleteSource'; sourceId: string };

async function createSource(
  body: NewSourceInput,
  { client, queryClient }: WriteContext,
): Promise<string> {
  const { data: source } = await client.post<Source>('/sources', body);
  storeSource(queryClient, source);
  return source.id;
}

export const sourceWriteHandlers: WriteHandlers<SourceWrite> = {
  addLink: {
    describe: ({ text }) => t('inbox.writes.addLink', { text }),
    async send({ newId, text }, context) {
      try {
        return await createSource({ id: newId, url: text }, context);
      } catch (error) {
        // At the monthly limit the server has stored the link, and starts it later.
        if (getErrorCode(error) === 'quota_exceeded') return newId;
        throw error;
      }
    },
  },
  addScreenshot: {
    describe: ({ file }) => t('inbox.writes.addScreenshot', { name: file.name }),
    async send({ newId, file }, context) {
      await uploadFile(newId, file, context);
      return createSource({ id: newId, imageKey: newId }, context);
    },
  },
  discardSource: {
    isRemoval: true,
    describe: () => t('inbox.writes.discardSource'),
    async send({ sourceId }, { client }) {
      await client.post(`/sources/${sourceId}/discard`, {});
    },
  },
  deleteSource: {
    isRemoval: true,
    describe: () => t('inbox.writes.deleteSource'),
    async send({ sourceId }, { client }) {
      await client.delete(`/sources/${sourceId}`);
    },
  },
};
