import {
  compareRouteCodes,
  formatSpokenRouteCode,
  getRouteOptionKey,
  isSameRouteCode,
  type RouteOption,
} from '@buscue/core';
import type { Stop } from '@buscue/types';
import { ListRow, ListSection, RouteCodeBadge, ScaledText, SPACE } from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

import { FavouriteToggle } from '../../components/FavouriteToggle';
import { RouteRow } from '../../components/RouteRow';
import type { RouteOptionsState } from '../../hooks/useRouteOptions';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore } from '../../runtime/runtime.hooks';

interface SavedBusesSectionProps {
  stop: Stop;
  routes: RouteOptionsState;
  onSelect(option: RouteOption): void;
}

export function SavedBusesSection({ stop, routes, onSelect }: SavedBusesSectionProps) {
  const navigation = useAppNavigation();
  const savedCodes = useAppStore('favourites', (state) => state.favourites)
    .filter(({ stopId }) => stopId === stop.id)
    .map(({ routeCode }) => routeCode)
    .sort(compareRouteCodes);

  function renderRows(code: string) {
    const options = routes.options.filter((option) => isSameRouteCode(option.code, code));
    if (options.length > 0) {
      return options.map((option) => (
        <RouteRow
          key={getRouteOptionKey(option)}
          option={option}
          feed={routes.feed}
          onPress={() => onSelect(option)}
        />
      ));
    }
    const status = routes.hasAllRoutes ? 'Not running here today' : 'Time unknown';
    return (
      <ListRow
        key={code}
        label={`Bus ${formatSpokenRouteCode(code)}, ${status.toLowerCase()}`}
        leading={<RouteCodeBadge code={code} />}
        title={status}
        accessory={<FavouriteToggle stop={stop} routeCode={code} />}
        onPress={() => navigation.navigate('ChooseBus')}
      />
    );
  }

  return (
    <ListSection title="Saved buses">
      {savedCodes.flatMap(renderRows)}
      {savedCodes.length === 0 && (
        <View accessible style={styles.empty}>
          <ScaledText variant="bodyBold">No saved buses yet.</ScaledText>
          <ScaledText variant="supporting">Star a bus to keep it here.</ScaledText>
        </View>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
