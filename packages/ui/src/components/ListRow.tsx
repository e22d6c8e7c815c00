import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon } from './DecorativeIcon';
import { ScaledText } from './ScaledText';
import { TouchTarget } from './TouchTarget';

export interface ListRowProps {
  /** The whole row as one sentence, for screen readers. */
  label: string;
  title: string;
  subtitle?: string;
  /** Precedes the text; it moves above it when it is wide or the text is large. */
  leading?: ReactNode;
  /** A pill in place of the chevron. */
  status?: ReactNode;
  /** A separate control in place of the chevron. */
  accessory?: ReactNode;
  onPress(): void;
}

export function ListRow({
  label,
  title,
  subtitle,
  leading,
  status,
  accessory,
  onPress,
}: ListRowProps) {
  const { palette, isStacked } = useTheme();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <TouchTarget
        label={label}
        onPress={onPress}
        style={[
          styles.target,
          !isStacked && styles.fill,
          !isStacked && Boolean(accessory) && styles.beforeAccessory,
        ]}
      >
        <View style={styles.content}>
          {leading && (
            <View
              style={[styles.leading, isStacked && Boolean(accessory) && styles.besideAccessory]}
            >
              {leading}
            </View>
          )}
          <View style={[styles.text, isStacked && styles.fullWidth]}>
            <ScaledText variant="heading">{title}</ScaledText>
            {subtitle ? <ScaledText variant="supporting">{subtitle}</ScaledText> : null}
          </View>
          {status}
        </View>
        {!accessory && !status && !isStacked && (
          <DecorativeIcon name="chevron-right" color={palette.text} />
        )}
      </TouchTarget>
      {accessory && (
        <View style={isStacked ? styles.stackedAccessory : styles.accessory}>{accessory}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'stretch' },
  fill: { flex: 1 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
  beforeAccessory: { paddingRight: SPACE.xs },
  accessory: { paddingRight: SPACE.md },
  stackedAccessory: { position: 'absolute', top: SPACE.lg, right: SPACE.md },
  leading: { maxWidth: '100%' },
  besideAccessory: { paddingRight: MIN_TARGET_SIZE + SPACE.xs },
});
