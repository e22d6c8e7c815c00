import { LabeledButton, LabeledInput } from '@buscue/ui';

import { AppScreen } from '../../components/AppScreen';
import { useCurrentStop } from '../../hooks/useCurrentStop';
import type { ScreenProps } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { MicrophoneButton } from '../../voice/MicrophoneButton';
import { VoiceStatusBanner } from '../../voice/VoiceStatusBanner';
import { NearbyStopList } from './NearbyStopList';
import { StopSearchResults } from './StopSearchResults';
import { useStopSearchInput } from './useStopSearchInput';

export function ChangeStopScreen({ navigation }: ScreenProps<'ChangeStop'>) {
  const { stopSelector } = useRuntime();
  const search = useStopSearchInput();
  const isStopChosen = useCurrentStop()?.origin === 'chosen';
  const hasNearbyStop = useAppStore(
    'location',
    ({ nearby }) => nearby.status === 'loaded' && nearby.stops.length > 0,
  );

  const footer = isStopChosen && hasNearbyStop && (
    <LabeledButton
      label="Use the nearest stop"
      icon="crosshairs-gps"
      variant="outline"
      onPress={() => {
        navigation.goBack();
        stopSelector.clearChosenStop();
      }}
    />
  );
  return (
    <AppScreen title="Change stop" footer={footer} hasTextInput>
      <LabeledInput
        label="Search stop by name"
        icon="magnify"
        value={search.text}
        onChangeText={search.changeText}
        onSubmitEditing={search.submit}
        returnKeyType="search"
        autoCorrect={false}
        renderButtons={() => <MicrophoneButton label="Say stop name" voice={search.voice} />}
      />
      <VoiceStatusBanner status={search.voice.status} />
      {search.searchText ? <StopSearchResults search={search} /> : <NearbyStopList />}
    </AppScreen>
  );
}
