import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { orderBy, unionBy } from 'es-toolkit';
import type { Source, SourcePage } from '../schema';

export const SOURCES_QUERY_KEY = ['sources'];

/** The pages of `GET /sources` that the Inbox has loaded, joined. */
export interface SourceList extends SourcePage {
  pageCount: number;
  /** Absent after a change on the device, so that the next fetch is unconditional. */
  etag?: string;
}

export async function fetchNextSourcePage(
  client: AxiosInstance,
  list: SourceList,
): Promise<SourceList> {
  const { data: page } = await client.get<SourcePage>('/sources', {
    params: { cursor: list.nextCursor },
  });
  return {
    ...list,
    sources: unionBy(list.sources, page.sources, ({ id }) => id),
    nextCursor: page.nextCursor,
    pageCount: list.pageCount + 1,
  };
}

/** Fetches as many pages as `previousList` holds, or returns it when nothing has changed. */
export async function fetchSourceList(
  client: AxiosInstance,
  previousList: SourceList | undefined,
): Promise<SourceList> {
  const response = await client.get<SourcePage>('/sources', {
    headers: { 'If-None-Match': previousList?.etag },
    validateStatus: status => status === 200 || status === 304,
  });
  if (response.status === 304 && previousList) return previousList;

  let list: SourceList = { ...response.data, pageCount: 1, etag: response.headers.etag };
  while (list.nextCursor && list.pageCount < (previousList?.pageCount ?? 1)) {
    list = await fetchNextSourcePage(client, list);
  }
  return list;
}

/** Puts a source that the server answered with into the cached list. */
export function storeSource(queryClient: QueryClient, source: Source): void {
  void queryClient.cancelQueries({ queryKey: SOURCES_QUERY_KEY });
  queryClient.setQueryData<SourceList>(SOURCES_QUERY_KEY, list => {
    if (!list) return undefined;
    const sources = unionBy([source], list.sources, ({ id }) => id);
    return { ...list, sources: orderBy(sources, ['createdAt'], ['desc']), etag: undefined };
  });
  void queryClient.invalidateQueries({ queryKey: SOURCES_QUERY_KEY });
}
