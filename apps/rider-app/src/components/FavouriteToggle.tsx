import { formatSpokenRouteCode } from '@buscue/core';
import type { Stop } from '@buscue/types';
import { IconButton } from '@buscue/ui';

import { useAppStore } from '../runtime/runtime.hooks';
import { findFavourite } from '../store/favourites.store';

interface FavouriteToggleProps {
  stop: Stop;
  routeCode: string;
}

export function FavouriteToggle({ stop, routeCode }: FavouriteToggleProps) {
  const toggleFavourite = useAppStore('favourites', (state) => state.toggleFavourite);
  const isSaved = useAppStore(
    'favourites',
    ({ favourites }) => findFavourite(favourites, stop.id, routeCode) !== undefined,
  );
  return (
    <IconButton
      role="switch"
      icon={isSaved ? 'star' : 'star-outline'}
      label={`Save bus ${formatSpokenRouteCode(routeCode)}`}
      isChecked={isSaved}
      onPress={() => toggleFavourite({ ...stop, distanceM: null }, routeCode)}
    />
  );
}
