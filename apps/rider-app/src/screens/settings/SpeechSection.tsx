import { SPEECH_RATE_RANGE, type Announcement } from '@buscue/core';
import { LabeledButton, ListSection, ScaledText, SPACE, SwitchRow, ValueStepper } from '@buscue/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

/** No sample uses the words of a real announcement, which could be mistaken for one. */
const PATTERN_SAMPLES: readonly Announcement[] = [
  { kind: 'sample', haptic: 'threshold', text: 'Two short pulses: your bus is getting close.' },
  { kind: 'sample', haptic: 'non-match', text: 'One short pulse: the camera read another bus.' },
  { kind: 'sample', haptic: 'match', text: 'Three long pulses: the camera read your number.' },
];

export function SpeechSection() {
  const { stores, announcer } = useRuntime();
  const { voiceOn, hapticsOn, speechRate } = useAppStore('settings', (settings) => settings);
  const [hasPlayedSamples, setHasPlayedSamples] = useState(false);

  function setVoiceOn(isOn: boolean) {
    if (!isOn) announcer.cancel('screen', 'notice', 'sample');
    stores.settings.setState({ voiceOn: isOn });
  }

  function setSpeechRate(rate: number) {
    stores.settings.setState({ speechRate: rate });
    announcer.enqueue({ kind: 'sample', text: `Speech rate ${rate.toFixed(1)}` });
  }

  function playSamples() {
    setHasPlayedSamples(true);
    announcer.enqueue(...PATTERN_SAMPLES);
  }

  return (
    <ListSection title="Speech and vibration">
      <SwitchRow label="Voice" isOn={voiceOn} onChange={setVoiceOn} />
      <ValueStepper
        label="Speech rate"
        value={speechRate}
        range={SPEECH_RATE_RANGE}
        valueText={`${speechRate.toFixed(1)}×`}
        spokenValue={`${speechRate.toFixed(1)} times`}
        onChange={setSpeechRate}
      />
      <SwitchRow
        label="Vibration"
        isOn={hapticsOn}
        onChange={(isOn) => stores.settings.setState({ hapticsOn: isOn })}
      />
      <View style={styles.samples}>
        <LabeledButton
          label="Test sound and vibration"
          variant="tint"
          isCompact
          onPress={playSamples}
        />
        {hasPlayedSamples &&
          PATTERN_SAMPLES.map(({ text }) => <ScaledText key={text}>{text}</ScaledText>)}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({ samples: { gap: SPACE.md, padding: SPACE.lg } });
