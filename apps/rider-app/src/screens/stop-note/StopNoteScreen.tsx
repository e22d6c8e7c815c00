import { formatCount, formatSpokenName, MAX_STOP_NOTE_LENGTH } from '@buscue/core';
import {
  ConfirmationDialog,
  LabeledButton,
  LabeledInput,
  NoticeBanner,
  ScaledText,
} from '@buscue/ui';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { AppScreen } from '../../components/AppScreen';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import type { ScreenProps } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { findNoteText } from '../../store/stop-notes.store';

function describeUse(stopName: string): string {
  return `Spoken when you are close to ${stopName}. For example: pole is after the shelter.`;
}

export function StopNoteScreen({ navigation, route }: ScreenProps<'StopNote'>) {
  const { stop } = route.params;
  const { announcer } = useRuntime();
  const saveNote = useAppStore('stopNotes', (state) => state.saveNote);
  const savedText = useAppStore('stopNotes', ({ notes }) => findNoteText(notes, stop.id) ?? '');
  const [text, setText] = useState(savedText);
  const [isSaved, setIsSaved] = useState(false);
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);

  const noteText = text.trim().replace(/\s+/gu, ' ');
  const excessLength = [...noteText].length - MAX_STOP_NOTE_LENGTH;
  const error =
    excessLength > 0 ? `Too long. Remove ${formatCount(excessLength, 'character')}.` : null;
  useScreenAnnouncement(error, { key: 'too-long' });
  usePreventRemove(noteText !== savedText, ({ data }) => setPendingExit(data.action));

  // Going back waits for the render in which the note no longer differs from the saved one.
  useEffect(() => {
    if (!isSaved) return;
    navigation.goBack();
    announcer.enqueue({ kind: 'notice', text: savedText ? 'Note saved' : 'Note removed' });
  }, [announcer, isSaved, navigation, savedText]);

  function submitNote() {
    if (error) return announcer.enqueue({ kind: 'screen', text: error });
    saveNote(stop.id, noteText);
    setIsSaved(true);
  }

  const footer = <LabeledButton label="Save note" icon="check" onPress={submitNote} />;
  return (
    <AppScreen title="Stop note" footer={footer} hasTextInput>
      <LabeledInput
        label="Your note"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitNote}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      {error && <NoticeBanner tone="failure" icon="alert-circle" text={error} />}
      <ScaledText aria-label={describeUse(formatSpokenName(stop.name))}>
        {describeUse(stop.name)}
      </ScaledText>
      {pendingExit && (
        <ConfirmationDialog
          title="Discard your changes?"
          description="The note has not been saved."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(pendingExit)}
          onCancel={() => setPendingExit(null)}
        />
      )}
    </AppScreen>
  );
}
