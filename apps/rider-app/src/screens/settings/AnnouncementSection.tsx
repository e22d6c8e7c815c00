import { THRESHOLD_CHOICES_MIN } from '@buscue/core';
import { ChoiceChip, ListSection, ScaledText, SPACE, SwitchRow } from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

export function AnnouncementSection() {
  const { stores, services, permissionController } = useRuntime();
  const { thresholdsMin, openCameraOnArrival } = useAppStore('settings', (settings) => settings);
  const isCameraDenied = useAppStore(
    'device',
    ({ permissions }) => permissions.camera === 'denied',
  );

  function toggleThreshold(minutes: number) {
    const thresholds = thresholdsMin.includes(minutes)
      ? thresholdsMin.filter((threshold) => threshold !== minutes)
      : [...thresholdsMin, minutes].sort((a, b) => b - a);
    stores.settings.setState({ thresholdsMin: thresholds });
  }

  function setOpenCameraOnArrival(isOn: boolean) {
    stores.settings.setState({ openCameraOnArrival: isOn });
    // Asked now, because a prompt would be in the way when the bus arrives.
    if (isOn) void permissionController.request('camera');
  }

  return (
    <ListSection title="Announce my bus at">
      <View style={styles.content}>
        <View style={styles.chips}>
          {THRESHOLD_CHOICES_MIN.map((minutes) => (
            <ChoiceChip
              key={minutes}
              label={`Announce at ${minutes} minutes`}
              text={`${minutes} min`}
              isChecked={thresholdsMin.includes(minutes)}
              onToggle={() => toggleThreshold(minutes)}
            />
          ))}
        </View>
        <ScaledText>“Arriving” is always announced.</ScaledText>
      </View>
      {services.busRecognizer && (
        <SwitchRow
          label="Open the camera when it is arriving"
          isOn={openCameraOnArrival}
          onChange={setOpenCameraOnArrival}
        />
      )}
      {openCameraOnArrival && isCameraDenied && (
        <ScaledText style={styles.content}>
          This needs camera access, which is off in your phone’s settings.
        </ScaledText>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
