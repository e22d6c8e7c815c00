import { useEffect, useRef, useState } from 'react';

import type { Recording } from '../device/device.types';
import { useIsVisible } from '../hooks/useIsVisible';
import { useAppStore, useRuntime } from '../runtime/runtime.hooks';

export type VoiceStatus =
  | 'idle'
  | 'listening'
  | 'transcribing'
  | 'nothing-heard'
  | 'recording-failed'
  | 'transcription-failed'
  /** The rider has refused the microphone. */
  | 'denied'
  /** No transcription server is configured. */
  | 'unsupported';

export interface VoiceInput {
  status: VoiceStatus;
  /** Starts listening, or ends the recording that is running. */
  toggleListening(): void;
  /** Abandons any recording or request, and clears a failure. */
  reset(): void;
}

interface VoiceAttempt {
  abortController: AbortController;
  /** False during the system's prompt, which hides the app on Android. */
  hasPermission: boolean;
  recording: Recording | null;
}

/** `onTranscript` returns false when the transcript holds nothing that the screen can use. */
export function useVoiceInput(onTranscript: (transcript: string) => boolean): VoiceInput {
  const { services, announcer, permissionController } = useRuntime();
  const { speechToText, recorder } = services;
  const isDenied = useAppStore('device', ({ permissions }) => permissions.microphone === 'denied');
  const isVisible = useIsVisible();
  const [status, setStatus] = useState<VoiceStatus>('idle');
  const attemptRef = useRef<VoiceAttempt | null>(null);

  // The screen's data can load between the tap and the transcript.
  const onTranscriptRef = useRef(onTranscript);
  useEffect(() => {
    onTranscriptRef.current = onTranscript;
  });

  // The microphone never stays on behind another screen or app.
  useEffect(() => {
    if (!isVisible) return;
    return () => {
      if (attemptRef.current?.hasPermission) abortAttempt(attemptRef.current);
    };
  }, [isVisible]);
  useEffect(() => () => abortAttempt(attemptRef.current), []);

  async function recordAndTranscribe(attempt: VoiceAttempt): Promise<VoiceStatus> {
    const { signal } = attempt.abortController;
    if (!speechToText || (await permissionController.request('microphone')) !== 'granted') {
      return 'idle';
    }
    attempt.hasPermission = true;
    announcer.cancel('screen', 'notice', 'status');
    // What remains is about the rider's bus. It is not cut off, and must not be recorded.
    await announcer.waitUntilIdle();
    if (signal.aborted) return 'idle';
    setStatus('listening');
    attempt.recording = await recorder.startRecording();
    const clip = signal.aborted ? null : await attempt.recording.clip;
    if (!clip || signal.aborted) return 'nothing-heard';

    setStatus('transcribing');
    const transcript = await speechToText.transcribe(clip, { signal }).catch(() => null);
    if (transcript === null || signal.aborted) return 'transcription-failed';
    return onTranscriptRef.current(transcript) ? 'idle' : 'nothing-heard';
  }

  async function runAttempt() {
    const attempt: VoiceAttempt = {
      abortController: new AbortController(),
      hasPermission: false,
      recording: null,
    };
    attemptRef.current = attempt;
    const result = await recordAndTranscribe(attempt).catch(() => 'recording-failed' as const);
    await attempt.recording?.dispose();
    attemptRef.current = null;
    setStatus(attempt.abortController.signal.aborted ? 'idle' : result);
    // The recorder also fails when the permission has been revoked.
    if (result === 'recording-failed') await permissionController.refreshStatuses();
  }

  return {
    status: speechToText === null ? 'unsupported' : isDenied ? 'denied' : status,
    toggleListening() {
      if (attemptRef.current) attemptRef.current.recording?.stop();
      else void runAttempt();
    },
    reset() {
      abortAttempt(attemptRef.current);
      setStatus('idle');
    },
  };
}

function abortAttempt(attempt: VoiceAttempt | null): void {
  attempt?.abortController.abort();
  attempt?.recording?.stop();
}
