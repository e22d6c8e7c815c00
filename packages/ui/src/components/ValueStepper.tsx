import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { IconButton } from './IconButton';
import { SettingRowLayout } from './SettingRowLayout';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ValueStepperProps {
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  valueText: string;
  /** The value in whole words, for screen readers. */
  spokenValue: string;
  onChange(value: number): void;
}

/** Two buttons for the eye; one adjustable element for screen readers. */
export function ValueStepper(props: ValueStepperProps) {
  const { label, value, range, valueText, spokenValue, onChange } = props;

  function adjustValue(stepCount: number) {
    const stepped = Number((value + stepCount * range.step).toFixed(2));
    const clamped = Math.min(range.max, Math.max(range.min, stepped));
    if (clamped !== value) onChange(clamped);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={spokenValue}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <SettingRowLayout title={label} subtitle={valueText}>
        <View aria-hidden style={styles.buttons}>
          <IconButton
            icon="minus"
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={value <= range.min}
            isRepeatable
            onPress={() => adjustValue(-1)}
          />
          <IconButton
            icon="plus"
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={value >= range.max}
            isRepeatable
            onPress={() => adjustValue(1)}
          />
        </View>
      </SettingRowLayout>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACE.md } });
