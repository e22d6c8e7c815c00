import { joinSentences, type RecognitionReport, type SightingVerdict } from '@buscue/core';
import {
  DecorativeIcon,
  RADIUS,
  RouteCodeText,
  ScaledText,
  SPACE,
  useTheme,
  type IconName,
  type ToneName,
} from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

const VERDICT_STYLES: Record<
  SightingVerdict,
  { tone: ToneName; icon: IconName; codeSize: number }
> = {
  match: { tone: 'match', icon: 'check-circle', codeSize: 128 },
  other: { tone: 'overlay', icon: 'close-circle', codeSize: 96 },
  bus: { tone: 'overlay', icon: 'bus', codeSize: 96 },
  possible: { tone: 'caution', icon: 'help-circle', codeSize: 96 },
};

/** Leaves room for the sentence on a small screen with large text. */
const STACKED_CODE_SIZE = 80;

export function ResultPanel({ report }: { report: RecognitionReport }) {
  const { verdict, code, headline, details } = report;
  const { tone, icon, codeSize } = VERDICT_STYLES[verdict];
  const { palette, isStacked } = useTheme();
  const { background, foreground } = palette.tones[tone];
  return (
    <View
      accessible
      aria-label={joinSentences(headline.spoken, ...details.map(({ spoken }) => spoken))}
      style={[styles.panel, { backgroundColor: background, borderColor: foreground }]}
    >
      <DecorativeIcon
        name={icon}
        color={foreground}
        size={verdict === 'match' && !isStacked ? 56 : 36}
      />
      <RouteCodeText
        code={code}
        color={foreground}
        maxSize={isStacked ? STACKED_CODE_SIZE : codeSize}
      />
      <ScaledText variant={isStacked ? 'heading' : 'subtitle'} color={foreground} isCentered>
        {headline.display}
      </ScaledText>
      {details.map(({ display }) => (
        <ScaledText key={display} color={foreground} isCentered style={styles.detail}>
          {display}
        </ScaledText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 3 },
  detail: { marginTop: SPACE.xs },
});
