import { IconButton, LabeledButton, RADIUS, SPACE, useTheme } from '@buscue/ui';
import { StyleSheet } from 'react-native';

import { AppScreen } from '../../components/AppScreen';
import { RecogniseBusButton } from '../../components/RecogniseBusButton';
import { useCurrentStop } from '../../hooks/useCurrentStop';
import type { ScreenProps } from '../../navigation/navigation.types';
import { useAppStore } from '../../runtime/runtime.hooks';
import { MissingStopMessage } from './MissingStopMessage';
import { StopBoard } from './StopBoard';
import { StopCard } from './StopCard';
import { WatchSummaryCard } from './WatchSummaryCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const currentStop = useCurrentStop();
  const watch = useAppStore('watch', (state) => state.watch);
  const { isStacked } = useTheme();

  const openSettings = () => navigation.navigate('Settings');
  const settingsButton = isStacked ? (
    <IconButton label="Settings" icon="cog" onPress={openSettings} />
  ) : (
    <LabeledButton
      label="Settings"
      icon="cog"
      variant="tint"
      isCompact
      style={styles.settings}
      onPress={openSettings}
    />
  );
  const footer = (
    <>
      {currentStop && (
        <LabeledButton
          label="Choose bus"
          icon="bus"
          onPress={() => navigation.navigate('ChooseBus')}
        />
      )}
      <RecogniseBusButton variant="outline" />
    </>
  );
  return (
    <AppScreen title="Your stop" action={settingsButton} footer={footer} isRoot showsWatch>
      {watch && <WatchSummaryCard watch={watch} />}
      {currentStop ? (
        <>
          <StopCard {...currentStop} />
          <StopBoard key={currentStop.stop.id} stop={currentStop.stop} />
        </>
      ) : (
        <MissingStopMessage />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  settings: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.lg },
});
