import { joinSentences } from '@buscue/core';
import { HeroMessage, LabeledButton, ScreenLayout } from '@buscue/ui';
import { useEffect } from 'react';

import { useTitleFocus } from '../hooks/useTitleFocus';
import { useAppStore, useRuntime } from '../runtime/runtime.hooks';

const TITLE = 'This screen stopped working';

export function RecoveryScreen({ onRecover }: { onRecover(): void }) {
  const { announcer } = useRuntime();
  const titleRef = useTitleFocus(true);
  const isWatching = useAppStore('watch', ({ watch }) => watch !== null);
  const description = isWatching
    ? 'BusCue is still watching your bus, and your saved buses are safe.'
    : 'Your saved buses and settings are safe.';

  useEffect(() => {
    announcer.enqueue({ kind: 'screen', text: joinSentences(TITLE, description) });
  }, [announcer, description]);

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
