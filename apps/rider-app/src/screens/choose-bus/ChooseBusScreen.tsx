import type { Stop } from '@buscue/types';
import { IconButton, LabeledButton, LabeledInput, useTheme } from '@buscue/ui';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppScreen } from '../../components/AppScreen';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore } from '../../runtime/runtime.hooks';
import { MicrophoneButton } from '../../voice/MicrophoneButton';
import { VoiceStatusBanner } from '../../voice/VoiceStatusBanner';
import { RouteResults } from './RouteResults';
import { useChooseBus } from './useChooseBus';
import { VoiceConfirmation } from './VoiceConfirmation';

function ChooseBus({ stop }: { stop: Stop }) {
  const navigation = useAppNavigation();
  const chooser = useChooseBus(stop);
  const { isStacked } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const { result, voice, spokenCode } = chooser;

  if (spokenCode) return <VoiceConfirmation {...spokenCode} chooser={chooser} />;

  function renderInputButtons(isFocused: boolean) {
    // The keyboard button gives its room to the text once it has done its job.
    const hasKeyboardButton = !isFocused && !(isStacked && chooser.text);
    return (
      <>
        {hasKeyboardButton && (
          <IconButton
            icon="keyboard-outline"
            label="Type bus number"
            onPress={() => inputRef.current?.focus()}
          />
        )}
        <MicrophoneButton label="Say bus number" voice={voice} />
      </>
    );
  }

  const hasNoMatch = result.kind === 'no-match' || result.kind === 'invalid';
  const footer = (
    <>
      {hasNoMatch && (
        <LabeledButton
          label="All routes at this stop"
          icon="format-list-bulleted"
          variant="outline"
          onPress={() => chooser.changeText('')}
        />
      )}
      <LabeledButton
        label="Search at another stop"
        icon="map-marker"
        variant="outline"
        onPress={() => navigation.navigate('ChangeStop')}
      />
    </>
  );
  return (
    <AppScreen title="Choose bus" footer={footer} hasTextInput>
      <LabeledInput
        ref={inputRef}
        label="Bus number"
        variant="routeCode"
        value={chooser.text}
        onChangeText={chooser.changeText}
        onSubmitEditing={() => chooser.submit(chooser.text)}
        returnKeyType="go"
        autoCapitalize="characters"
        autoCorrect={false}
        renderButtons={renderInputButtons}
      />
      <VoiceStatusBanner status={voice.status} />
      <RouteResults stop={stop} chooser={chooser} />
    </AppScreen>
  );
}

export function ChooseBusScreen() {
  const stop = useAppStore('currentStop', ({ selection }) => selection?.stop);
  return stop && <ChooseBus stop={stop} />;
}
