import { STOP_CACHE_TIME_MS } from '@buscue/api-client/queries';
import type { QueryClient } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { RecordBinding } from './record-persister';

interface CachedResponse<Data> {
  stopId: string;
  updatedAtMs: number;
  data: Data;
}

/** Binds the `stopCount` most recent responses of one query, keyed by stop, for offline use. */
export function bindFeedCache<Data>(
  queryClient: QueryClient,
  queryName: 'arrivals' | 'routes',
  dataSchema: z.ZodMiniType<Data>,
  stopCount: number,
): RecordBinding<CachedResponse<Data>> {
  queryClient.setQueryDefaults([queryName], { gcTime: STOP_CACHE_TIME_MS });
  return {
    key: `buscue:${queryName}`,
    schema: z.object({ stopId: z.string(), updatedAtMs: z.number(), data: dataSchema }),
    getRecords: () =>
      queryClient
        .getQueriesData<Data | null>({ queryKey: [queryName] })
        .flatMap(([queryKey, data]) => {
          const updatedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
          return data ? [{ stopId: String(queryKey[1]), updatedAtMs, data }] : [];
        })
        .sort((a, b) => b.updatedAtMs - a.updatedAtMs)
        .slice(0, stopCount),
    restoreRecords(records) {
      for (const { stopId, updatedAtMs, data } of records) {
        if (queryClient.getQueryData([queryName, stopId])) continue;
        queryClient.setQueryData([queryName, stopId], data, { updatedAt: updatedAtMs });
      }
    },
    subscribe: (listener) =>
      queryClient.getQueryCache().subscribe((event) => {
        const isNewData = event.type === 'updated' && event.action.type === 'success';
        if (event.query.queryKey[0] === queryName && (isNewData || event.type === 'removed')) {
          listener();
        }
      }),
  };
}
