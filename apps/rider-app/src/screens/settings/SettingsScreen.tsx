import { TEXT_SCALE_RANGE } from '@buscue/core';
import { ListSection, ValueStepper } from '@buscue/ui';

import { AppScreen } from '../../components/AppScreen';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { AnnouncementSection } from './AnnouncementSection';
import { PrivacySection } from './PrivacySection';
import { SpeechSection } from './SpeechSection';

export function SettingsScreen() {
  const { stores } = useRuntime();
  const textScale = useAppStore('settings', (settings) => settings.textScale);
  const textPercent = Math.round(textScale * 100);
  return (
    <AppScreen title="Settings">
      <ListSection title="Display">
        <ValueStepper
          label="Text size"
          value={textScale}
          range={TEXT_SCALE_RANGE}
          valueText={`${textPercent}%`}
          spokenValue={`${textPercent} percent`}
          onChange={(value) => stores.settings.setState({ textScale: value })}
        />
      </ListSection>
      <SpeechSection />
      <AnnouncementSection />
      <PrivacySection />
    </AppScreen>
  );
}
