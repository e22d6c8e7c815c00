import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { ScaledText } from './ScaledText';

export interface FigureWithUnitProps {
  prefix?: string;
  figure: string;
  unit?: string;
}

/** A very large number between smaller words, on one baseline. The unit wraps with it. */
export function FigureWithUnit({ prefix, figure, unit }: FigureWithUnitProps) {
  return (
    <View style={styles.row}>
      {prefix ? <ScaledText variant="title">{prefix}</ScaledText> : null}
      <View style={styles.row}>
        <ScaledText variant="figure">{figure}</ScaledText>
        {unit ? <ScaledText variant="title">{unit}</ScaledText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    maxWidth: '100%',
  },
});
