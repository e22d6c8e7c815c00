import { createOverrideProgress, formatSpokenName, updateOverrideProgress } from '@buscue/core';
import type { LocationFix, Stop } from '@buscue/types';

import type { ControllerContext } from '../runtime/controller-context';
import type { StopSelection } from '../store/current-stop.store';

export interface StopSelector {
  /** Makes `stop` current until the rider is far from it. */
  chooseStop(stop: Stop): void;
  /** Drops the rider's choice in favour of the nearest stop. */
  clearChosenStop(): void;
  /** Makes the nearest stop current, unless the rider has chosen one. */
  selectNearestStop(): void;
  /** Applies the 300 m rule to a chosen stop. */
  checkChosenStop(fix: LocationFix): void;
}

export function createStopSelector({ stores, announcer }: ControllerContext): StopSelector {
  function setSelection(selection: StopSelection) {
    stores.currentStop.setState({ selection });
    const currentStopOverrideId = selection.overrideProgress ? selection.stop.id : null;
    stores.settings.setState({ currentStopOverrideId });
  }

  function selectNearestStop() {
    const { nearby } = stores.location.getState();
    const nearestStop = nearby.status === 'loaded' ? nearby.stops[0] : undefined;
    if (!nearestStop || stores.currentStop.getState().selection?.overrideProgress) return;
    setSelection({ stop: { ...nearestStop, distanceM: null }, overrideProgress: null });
  }

  function clearChosenStop() {
    const { selection } = stores.currentStop.getState();
    if (selection) setSelection({ ...selection, overrideProgress: null });
    selectNearestStop();
  }

  function checkChosenStop(fix: LocationFix) {
    const { selection } = stores.currentStop.getState();
    if (!selection?.overrideProgress) return;
    const { stop } = selection;
    const overrideProgress = updateOverrideProgress(selection.overrideProgress, stop, fix);
    if (overrideProgress === selection.overrideProgress) return;
    if (overrideProgress) return setSelection({ stop, overrideProgress });

    const describeExpiry = (name: string) => `You have left ${name}. Using the nearest stop`;
    announcer.enqueue({
      kind: 'notice',
      text: describeExpiry(formatSpokenName(stop.name)),
      caption: describeExpiry(stop.name),
    });
    clearChosenStop();
  }

  return {
    chooseStop(stop) {
      const overrideProgress = createOverrideProgress(stop, stores.location.getState().fix);
      // A stored distance would reveal where the rider stood.
      setSelection({ stop: { ...stop, distanceM: null }, overrideProgress });
    },
    clearChosenStop,
    selectNearestStop,
    checkChosenStop,
  };
}
