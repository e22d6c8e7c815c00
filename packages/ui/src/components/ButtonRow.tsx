import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { LabeledButton, type LabeledButtonProps } from './LabeledButton';

export interface ButtonRowProps {
  buttons: Pick<LabeledButtonProps, 'label' | 'onPress'>[];
}

/** Secondary actions that share a line, and take a line each when their labels need it. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <LabeledButton
          key={button.label}
          {...button}
          variant="tint"
          isCompact
          style={styles.item}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  item: { flexGrow: 1, maxWidth: '100%' },
});
