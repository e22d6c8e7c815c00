import { useStopSearch } from '@buscue/api-client/queries';
import { useEffect, useState } from 'react';

import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { useVoiceInput } from '../../voice/useVoiceInput';

const TYPING_PAUSE_MS = 500;
export const MAX_SEARCH_LENGTH = 100;

/** Searches for the typed text after a pause, and for a transcript at once. */
export function useStopSearchInput() {
  const { arrivalSource } = useRuntime().services;
  // Fixed for the screen's lifetime, so that walking does not repeat the search.
  const [origin] = useState(useAppStore('location', (location) => location.fix));
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const searchText = text.trim();
  const isTooLong = searchText.length > MAX_SEARCH_LENGTH;

  useEffect(() => {
    const timer = setTimeout(() => setSubmittedText(searchText), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const voice = useVoiceInput((transcript) => {
    if (!/[\p{L}\p{N}]/u.test(transcript)) return false;
    setText(transcript);
    setSubmittedText(transcript.trim());
    return true;
  });
  const isSettled = submittedText === searchText && !isTooLong;
  const query = useStopSearch(arrivalSource, isSettled ? searchText : '', origin);

  return {
    text,
    searchText,
    isTooLong,
    query,
    voice,
    changeText(value: string) {
      voice.reset();
      setText(value);
    },
    submit: () => setSubmittedText(searchText),
  };
}

export type StopSearchInput = ReturnType<typeof useStopSearchInput>;
