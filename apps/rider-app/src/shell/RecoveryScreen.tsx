import { joinSentences } from '@buscue/core';
import { HeroMessage, LabeledButton, ScreenLayout } from '@buscue/ui';
import { useEffect } from 'react';

import { TITLE_FOCUS_DELAY_MS, useTitleFocus } from '../hooks/useTitleFocus';
import { useAppStore, useRuntime } from '../runtime/runtime.hooks';

const TITLE = 'This screen stopped working';
/** The title taking focus would cut off an earlier announcement. */
const ANNOUNCEMENT_DELAY_MS = TITLE_FOCUS_DELAY_MS + 150;

export function RecoveryScreen({ onRecover }: { onRecover(): void }) {
  const { announcer } = useRuntime();
  const titleRef = useTitleFocus(true);
  const isWatching = useAppStore('watch', ({ watch }) => watch !== null);
  const isScreenReaderOn = useAppStore('device', (device) => device.isScreenReaderOn);
  const description = isWatching
    ? 'BusCue is still watching your bus, and your saved buses are safe.'
    : 'Your saved buses and settings are safe.';

  useEffect(() => {
    // A screen reader speaks the title itself.
    const text = joinSentences(!isScreenReaderOn && TITLE, description);
    const announce = () => announcer.enqueue({ kind: 'screen', text });
    const timer = setTimeout(announce, isScreenReaderOn ? ANNOUNCEMENT_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [announcer, description, isScreenReaderOn]);

  return (
    <ScreenLayout
      onEscape={onRecover}
      footer={<LabeledButton label="Back to your stop" icon="map-marker" onPress={onRecover} />}
    >
      <HeroMessage
        icon="alert-circle"
        tone="caution"
        title={TITLE}
        description={description}
        titleRef={titleRef}
      />
    </ScreenLayout>
  );
}
