import { formatSpokenRouteCode } from '@buscue/core';
import { LabeledButton, RouteCodeText, ScaledText, SignCard, SPACE, useTheme } from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

import { AppScreen } from '../../components/AppScreen';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import type { BusChooser, SpokenCode } from './useChooseBus';

interface VoiceConfirmationProps extends SpokenCode {
  chooser: BusChooser;
}

export function VoiceConfirmation({ transcript, code, chooser }: VoiceConfirmationProps) {
  const { palette } = useTheme();
  const question = `Did you mean ${formatSpokenRouteCode(code)}?`;
  useScreenAnnouncement(question);
  const matches = chooser.findExactMatches(code);
  const destination = matches.length === 1 ? matches[0]?.destination : undefined;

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
        <SignCard label={question}>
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
