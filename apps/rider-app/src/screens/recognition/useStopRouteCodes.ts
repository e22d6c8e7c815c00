import { useRoutesAtStop } from '@buscue/api-client/queries';
import { STOP_AREA_RADIUS_M } from '@buscue/core';

import { useCurrentStop } from '../../hooks/useCurrentStop';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

/** Returns a getter of the route codes at the stop where the rider stands; none when unknown. */
export function useStopRouteCodes(): () => string[] {
  const { services, arrivalsFeed } = useRuntime();
  const watchStopId = useAppStore('watch', ({ watch }) => watch?.stopId);
  const currentStop = useCurrentStop()?.stop;
  const isAtCurrentStop = currentStop && (currentStop.distanceM ?? 0) <= STOP_AREA_RADIUS_M;
  const stopId = watchStopId ?? (isAtCurrentStop ? currentStop.id : null);
  const routes = useRoutesAtStop(services.arrivalSource, stopId, useIsVisible()).data ?? [];

  return () => {
    const arrivals = (stopId && arrivalsFeed.getQueryState(stopId)?.data?.arrivals) || [];
    const codes = new Set([
      ...routes.map(({ code }) => code),
      ...arrivals.map(({ routeCode }) => routeCode),
    ]);
    // Without the route list, a single code is the watched one, which the recognizer would favour.
    return routes.length === 0 && codes.size === 1 ? [] : [...codes];
  };
}
