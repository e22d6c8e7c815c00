import { useRoutesAtStop } from '@buscue/api-client/queries';
import { STOP_AREA_RADIUS_M } from '@buscue/core';
import type { StopSignage } from '@buscue/types';

import { useCurrentStop } from '../../hooks/useCurrentStop';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

/** Returns a getter of the codes and destinations at the stop where the rider stands. */
export function useStopSignage(): () => StopSignage {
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
    const destinations = new Set([...routes, ...arrivals].map(({ destination }) => destination));
    // Without the route list, a single code is the watched one, which the recognizer would favour.
    if (routes.length === 0 && codes.size === 1)
      return { stopRouteCodes: [], stopDestinations: [] };
    return { stopRouteCodes: [...codes], stopDestinations: [...destinations] };
  };
}
