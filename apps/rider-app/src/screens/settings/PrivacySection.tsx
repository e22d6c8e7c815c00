import { formatCount } from '@buscue/core';
import { ConfirmationDialog, LabeledButton, ListSection, ScaledText, SPACE } from '@buscue/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { clearRiderData } from '../../runtime/clear-rider-data';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

export function PrivacySection() {
  const runtime = useRuntime();
  const favouriteCount = useAppStore('favourites', ({ favourites }) => favourites.length);
  const noteCount = useAppStore('stopNotes', ({ notes }) => notes.length);
  const recognitionCount = useAppStore('recognitions', ({ recognitions }) => recognitions.length);
  const [isConfirming, setIsConfirming] = useState(false);

  const storedItems = [
    favouriteCount > 0 && formatCount(favouriteCount, 'saved bus', 'saved buses'),
    noteCount > 0 && formatCount(noteCount, 'stop note'),
    recognitionCount > 0 && formatCount(recognitionCount, 'camera reading'),
  ];
  const storedData = [storedItems.filter(Boolean).join(', '), 'your recent stops']
    .filter(Boolean)
    .join(' and ');

  function clearData() {
    setIsConfirming(false);
    clearRiderData(runtime);
    runtime.announcer.enqueue({ kind: 'screen', text: 'Favourites and history cleared' });
  }

  return (
    <>
      <ListSection title="Privacy">
        <ScaledText style={styles.paragraph}>
          Your rounded position, the stops you look up and your search text go to the bus service.
          Camera pictures go to the recognition server, and voice recordings to the speech server.
          Nothing else leaves your phone.
        </ScaledText>
        <ScaledText style={styles.paragraph}>Kept on this phone: {storedData}.</ScaledText>
      </ListSection>
      <LabeledButton
        label="Clear favourites and history"
        icon="delete"
        variant="danger"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Clear favourites and history?"
          description={`This removes ${storedData}. It cannot be undone.`}
          confirmLabel="Clear"
          onConfirm={clearData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ paragraph: { padding: SPACE.lg } });
