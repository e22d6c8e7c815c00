import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ScaledText } from './ScaledText';
import { SettingRowLayout } from './SettingRowLayout';
import { TouchTarget } from './TouchTarget';

export interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch: the platform's own is smaller than the minimum target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  const { palette } = useTheme();
  const { action } = palette.tones;
  const trackStyle = isOn
    ? [styles.trackOn, { backgroundColor: action.background, borderColor: action.background }]
    : { borderColor: palette.outline };
  return (
    <TouchTarget role="switch" label={label} isChecked={isOn} onPress={() => onChange(!isOn)}>
      <SettingRowLayout title={label}>
        <ScaledText>{isOn ? 'On' : 'Off'}</ScaledText>
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: isOn ? action.foreground : palette.outline }]}
          />
        </View>
      </SettingRowLayout>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: 2, borderRadius: RADIUS.pill, borderWidth: 2 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill },
});
