import { formatSpokenName, formatSpokenRouteCode } from '@buscue/core';
import { LabeledButton, RouteCodeText, ScaledText, SignCard, SPACE, useTheme } from '@buscue/ui';
import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppScreen } from '../../components/AppScreen';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useAppNavigation } from '../../navigation/navigation.types';
import type { BusChooser, SpokenCode } from './useChooseBus';

interface VoiceConfirmationProps extends SpokenCode {
  chooser: BusChooser;
}

export function VoiceConfirmation({ transcript, code, chooser }: VoiceConfirmationProps) {
  const { palette } = useTheme();
  const navigation = useAppNavigation();
  const question = `Did you mean ${formatSpokenRouteCode(code)}?`;
  useScreenAnnouncement(question);
  const matches = chooser.findExactMatches(code);
  const destination = matches.length === 1 ? matches[0]?.destination : undefined;

  // Every way of going back, Android's button included, answers "No".
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') chooser.rejectSpokenCode();
    else navigation.dispatch(action);
  });

  const footer = (
    <>
      <LabeledButton label="Yes" icon="check" onPress={() => chooser.submit(code)} />
      <LabeledButton label="No" icon="close" variant="outline" onPress={chooser.rejectSpokenCode} />
    </>
  );
  return (
    <AppScreen title="Choose bus" footer={footer}>
      <View style={styles.content}>
        <ScaledText variant="lead" isCentered>
          You said “{transcript}”
        </ScaledText>
        <SignCard
          accessible
          aria-label={question}
          aria-valuetext={destination ? `To ${formatSpokenName(destination)}` : undefined}
        >
          <ScaledText variant="title" color={palette.signText} isCentered>
            Did you mean
          </ScaledText>
          <RouteCodeText code={code} suffix="?" color={palette.tones.sign.foreground} />
          {destination ? (
            <ScaledText variant="heading" color={palette.signText} isCentered>
              to {destination}
            </ScaledText>
          ) : null}
        </SignCard>
      </View>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
});
