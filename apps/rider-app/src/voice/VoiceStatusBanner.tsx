import { NoticeBanner, ScaledText } from '@buscue/ui';

import { useScreenAnnouncement } from '../hooks/useScreenAnnouncement';
import type { VoiceStatus } from './useVoiceInput';

const FAILURE_TEXT: Partial<Record<VoiceStatus, string>> = {
  'nothing-heard': 'Nothing heard. Try again, or type it.',
  'recording-failed': 'The microphone is not working. Try again, or type it.',
  'transcription-failed': 'Voice input is unavailable right now. Type it instead.',
};

export function VoiceStatusBanner({ status }: { status: VoiceStatus }) {
  const failureText = FAILURE_TEXT[status] ?? null;
  useScreenAnnouncement(failureText);
  if (failureText) return <NoticeBanner icon="microphone-off" text={failureText} />;
  switch (status) {
    case 'listening':
      return <NoticeBanner tone="live" icon="microphone" text="Listening. Speak now." />;
    case 'transcribing':
      return <NoticeBanner tone="tint" icon="dots-horizontal" text="Working out what you said" />;
    case 'denied':
      return <ScaledText variant="supporting">Microphone access is off: keyboard only.</ScaledText>;
    case 'unsupported':
      return <ScaledText variant="supporting">This copy of BusCue has no voice input.</ScaledText>;
    default:
      return null;
  }
}
