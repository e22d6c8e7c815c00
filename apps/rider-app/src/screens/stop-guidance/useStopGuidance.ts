import { INITIAL_GUIDANCE_STATE, reduceGuidance, type GuidanceState } from '@buscue/core';
import type { CompassHeading, LocationFix, Stop } from '@buscue/types';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsVisible } from '../../hooks/useIsVisible';
import { useRuntime } from '../../runtime/runtime.hooks';

/** Follows the rider's position and compass, and speaks directions, while the screen is visible. */
export function useStopGuidance(stop: Stop, note: string | null): GuidanceState {
  const { services, stores, announcer, locationController } = useRuntime();
  const isVisible = useIsVisible();
  const [state, setState] = useState(INITIAL_GUIDANCE_STATE);
  const stateRef = useRef(state);

  const updateGuidance = useEffectEvent((fix: LocationFix, heading: CompassHeading | null) => {
    const { nearby } = stores.location.getState();
    const nearbyStops = nearby.status === 'loaded' ? nearby.stops : [];
    const update = reduceGuidance(stateRef.current, { stop, fix, heading, nearbyStops, note });
    // The first direction carries the warning about roads, so no later one may cut it off.
    const kind = stateRef.current.hasStatedStraightLine ? 'hint' : 'notice';
    stateRef.current = update.state;
    setState(update.state);
    if (update.announcement) announcer.enqueue({ kind, text: update.announcement });
  });

  useEffect(() => {
    if (!isVisible) return;
    let latestFix: LocationFix | null = null;
    let latestHeading: CompassHeading | null = null;
    const unsubscribePosition = services.location.watchPosition(
      'guidance',
      (fix) => {
        latestFix = fix;
        updateGuidance(fix, latestHeading);
      },
      locationController.reportFailure,
    );
    const unsubscribeHeading = services.location.watchHeading((heading) => {
      latestHeading = heading;
      if (latestFix) updateGuidance(latestFix, heading);
    });
    return () => {
      unsubscribePosition();
      unsubscribeHeading();
      announcer.cancel('hint');
      // The rider may have moved by the time that the screen is visible again.
      const { hasStatedStraightLine } = stateRef.current;
      stateRef.current = { ...INITIAL_GUIDANCE_STATE, hasStatedStraightLine };
      setState(stateRef.current);
    };
  }, [announcer, isVisible, locationController, services]);

  return state;
}
