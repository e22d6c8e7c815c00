import type { ConfigProblem } from '@buscue/api-client';
import { ContentCard, HeroMessage, ScaledText, ScreenLayout } from '@buscue/ui';

import { AppShell } from './AppShell';

interface MisconfiguredAppProps {
  problems: readonly ConfigProblem[];
}

/** Shown in place of the app when the build's settings are invalid. */
export function MisconfiguredApp({ problems }: MisconfiguredAppProps) {
  return (
    <AppShell isReady>
      <ScreenLayout>
        <HeroMessage
          icon="wrench"
          title="BusCue is not set up"
          description="This copy cannot reach a bus service. Pass the details below to whoever gave you the app."
        />
        {problems.map(({ setting, message }) => (
          <ContentCard key={setting} accessible aria-label={message}>
            <ScaledText variant="supportingBold">{setting}</ScaledText>
            <ScaledText>{message.replace(setting, 'It')}</ScaledText>
          </ContentCard>
        ))}
      </ScreenLayout>
    </AppShell>
  );
}
