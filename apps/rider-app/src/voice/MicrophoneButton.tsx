import { IconButton } from '@buscue/ui';
import { Keyboard } from 'react-native';

import type { VoiceInput } from './useVoiceInput';

interface MicrophoneButtonProps {
  /** It stays the same while listening: a screen reader would speak a change into the recording. */
  label: string;
  voice: VoiceInput;
}

export function MicrophoneButton({ label, voice }: MicrophoneButtonProps) {
  if (voice.status === 'denied' || voice.status === 'unsupported') return null;
  return (
    <IconButton
      icon={voice.status === 'listening' ? 'stop' : 'microphone'}
      label={label}
      isFilled
      onPress={() => {
        Keyboard.dismiss();
        voice.toggleListening();
      }}
    />
  );
}
