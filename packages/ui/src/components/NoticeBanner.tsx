import { joinSentences } from '@buscue/core';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '../theme/colors';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon, type IconName } from './DecorativeIcon';
import { ScaledText } from './ScaledText';
import { TouchTarget } from './TouchTarget';

export interface NoticeBannerProps {
  text: string;
  /** Replaces `text` for screen readers. */
  spokenText?: string;
  /** A second, smaller paragraph. */
  detail?: string;
  icon: IconName;
  /** Default `'caution'`. */
  tone?: ToneName;
  /** Makes the whole banner a button. */
  onPress?(): void;
}

export function NoticeBanner({
  text,
  spokenText = text,
  detail,
  icon,
  tone = 'caution',
  onPress,
}: NoticeBannerProps) {
  const { palette, isStacked } = useTheme();
  const { background, foreground } = palette.tones[tone];
  const style = [styles.banner, isStacked && styles.stacked, { backgroundColor: background }];
  const label = joinSentences(spokenText, detail ?? null);
  const content = (
    <>
      <DecorativeIcon name={icon} color={foreground} size={isStacked ? 32 : 26} />
      <View style={isStacked ? styles.stackedText : styles.text}>
        <ScaledText variant="bodyBold" color={foreground}>
          {text}
        </ScaledText>
        {detail ? (
          <ScaledText variant="supporting" color={foreground}>
            {detail}
          </ScaledText>
        ) : null}
      </View>
      {onPress && !isStacked && <DecorativeIcon name="chevron-right" color={foreground} />}
    </>
  );
  return onPress ? (
    <TouchTarget label={label} onPress={onPress} style={style}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACE.xs },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
