import { formatDistance, formatSpokenStopWithDistance } from '@buscue/core';
import type { Stop } from '@buscue/types';
import { ListRow, ListSection, StatusPill, useTheme, type ListSectionProps } from '@buscue/ui';

import { formatWrappableDirection } from '../../components/direction-text';
import { useCurrentStop, withDistance } from '../../hooks/useCurrentStop';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

interface StopSectionProps extends Omit<ListSectionProps, 'children'> {
  stops: readonly Stop[];
}

function formatStopDetails({ direction, distanceM }: Stop, isStacked: boolean): string {
  const details = [
    formatWrappableDirection(direction, isStacked),
    distanceM === null ? null : formatDistance(distanceM),
  ];
  return details.filter(Boolean).join(isStacked ? '\n' : ' · ');
}

/** A list of stops. Selecting one makes it current and goes back. */
export function StopSection({ stops, ...heading }: StopSectionProps) {
  const { stopSelector } = useRuntime();
  const navigation = useAppNavigation();
  const { isStacked } = useTheme();
  const fix = useAppStore('location', (location) => location.fix);
  const currentStopId = useCurrentStop()?.stop.id;

  function selectStop(stop: Stop) {
    navigation.goBack();
    stopSelector.chooseStop(stop);
  }

  return (
    <ListSection {...heading}>
      {stops
        .map((stop) => withDistance(stop, fix))
        .map((stop) => {
          const isCurrent = stop.id === currentStopId;
          return (
            <ListRow
              key={stop.id}
              label={`${formatSpokenStopWithDistance(stop)}${isCurrent ? ', current' : ''}`}
              title={stop.name}
              subtitle={formatStopDetails(stop, isStacked)}
              status={isCurrent && <StatusPill tone="live" icon="check" text="Current" />}
              onPress={() => selectStop(stop)}
            />
          );
        })}
    </ListSection>
  );
}
