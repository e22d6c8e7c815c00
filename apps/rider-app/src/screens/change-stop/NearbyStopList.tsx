import { NEARBY_RADIUS_M } from '@buscue/api-client/queries';
import { formatDistance, formatSpokenDistance, rankNearbyStops } from '@buscue/core';
import { LoadingPlaceholder } from '@buscue/ui';

import { useStableOrder } from '../../hooks/useStableOrder';
import { selectLocationIssue } from '../../location/location-issues';
import { LocationIssueMessage } from '../../location/LocationIssueMessage';
import { useAppStore } from '../../runtime/runtime.hooks';
import { StopSection } from './StopSection';

/** The stops around the rider, then the other stops that have saved buses. */
export function NearbyStopList() {
  const location = useAppStore('location', (state) => state);
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const { fix, nearby } = location;
  const issue = selectLocationIssue(location);

  const loadedStops = nearby.status === 'loaded' ? nearby.stops : [];
  const nearbyStops = useStableOrder(
    fix ? rankNearbyStops(loadedStops, fix, Infinity, loadedStops.length) : [],
    (stop) => stop.id,
  );
  const savedStopsById = new Map(favourites.map(({ stop }) => [stop.id, stop]));
  nearbyStops.forEach(({ id }) => savedStopsById.delete(id));

  return (
    <>
      {issue && <LocationIssueMessage issue={issue} />}
      {!issue && nearby.status === 'loading' && (
        <LoadingPlaceholder label="Finding nearby stops" rowCount={3} />
      )}
      {nearbyStops.length > 0 && (
        <StopSection
          title={`Within ${formatDistance(NEARBY_RADIUS_M)}`}
          spokenTitle={`Within ${formatSpokenDistance(NEARBY_RADIUS_M)}`}
          stops={nearbyStops}
        />
      )}
      {savedStopsById.size > 0 && (
        <StopSection title="Stops with saved buses" stops={[...savedStopsById.values()]} />
      )}
    </>
  );
}
