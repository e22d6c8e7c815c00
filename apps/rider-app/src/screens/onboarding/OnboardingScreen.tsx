import { joinSentences } from '@buscue/core';
import { HeroMessage, LabeledButton, ScreenLayout, StatusPill } from '@buscue/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useTitleFocus } from '../../hooks/useTitleFocus';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { PERMISSION_CARDS } from './permission-cards';

interface OnboardingStepProps {
  index: number;
  card: (typeof PERMISSION_CARDS)[number];
  onDone(): void;
}

function OnboardingStep({ index, card, onDone }: OnboardingStepProps) {
  const { permissionController } = useRuntime();
  const isScreenReaderOn = useAppStore('device', (device) => device.isScreenReaderOn);
  const titleRef = useTitleFocus(true);
  // A screen reader has already spoken the title, which has its focus.
  useScreenAnnouncement(joinSentences(!isScreenReaderOn && card.title, card.description), {
    key: card.permission,
  });

  const footer = (
    <>
      <LabeledButton
        label={`Allow ${card.permission}`}
        onPress={() => void permissionController.request(card.permission).then(onDone)}
      />
      <LabeledButton label="Skip" variant="outline" onPress={onDone} />
    </>
  );
  return (
    <ScreenLayout footer={footer}>
      <View style={styles.progress}>
        <StatusPill text={`Step ${index + 1} of ${PERMISSION_CARDS.length}`} />
      </View>
      <HeroMessage {...card} titleRef={titleRef} />
    </ScreenLayout>
  );
}

export function OnboardingScreen() {
  const { stores, announcer } = useRuntime();
  const [index, setIndex] = useState(0);
  const card = PERMISSION_CARDS[index];

  function finishStep() {
    announcer.cancel('screen');
    if (index + 1 < PERMISSION_CARDS.length) setIndex(index + 1);
    else stores.settings.setState({ hasCompletedOnboarding: true });
  }

  return card && <OnboardingStep key={index} index={index} card={card} onDone={finishStep} />;
}

const styles = StyleSheet.create({ progress: { alignItems: 'flex-start' } });
