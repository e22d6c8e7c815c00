import type { AppRuntime } from './app-runtime';

/** Removes favourites, notes and history, including the cached traces of stops not in use. */
export function clearRiderData({ stores, queryClient, overwriteRiderData }: AppRuntime): void {
  stores.favourites.setState({ favourites: [] });
  stores.stopNotes.setState({ notes: [] });
  stores.recognitions.setState({ recognitions: [] });
  const stopIdsInUse: unknown[] = [
    stores.currentStop.getState().selection?.stop.id,
    stores.watch.getState().watch?.stopId,
  ];
  queryClient.removeQueries({
    fetchStatus: 'idle',
    predicate: ({ queryKey }) => !stopIdsInUse.includes(queryKey[1]),
  });
  overwriteRiderData();
}
