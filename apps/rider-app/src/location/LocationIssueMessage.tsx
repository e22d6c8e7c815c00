import { joinSentences } from '@buscue/core';
import { LabeledButton, NoticeBanner, StateMessage } from '@buscue/ui';
import type { ReactNode } from 'react';

import { useScreenAnnouncement } from '../hooks/useScreenAnnouncement';
import { useRuntime } from '../runtime/runtime.hooks';
import { LOCATION_ISSUES, type LocationIssue, type LocationRemedy } from './location-issues';

function useRemedy(issue: LocationIssue) {
  const { services, permissionController, locationController } = useRuntime();
  const remedies: Record<LocationRemedy, { label: string; onPress(): void }> = {
    request: {
      label: 'Allow location',
      onPress: () => void permissionController.request('location'),
    },
    'system-settings': {
      label: 'Open phone settings',
      onPress: () => void services.permissions.openSystemSettings(),
    },
    retry: { label: 'Try again', onPress: locationController.retry },
  };
  const { remedy } = LOCATION_ISSUES[issue];
  return remedy && remedies[remedy];
}

interface LocationIssueMessageProps {
  issue: LocationIssue;
  /** Buttons that precede the remedy. */
  children?: ReactNode;
}

/** Shows and speaks `issue` in place of the content that needs a position. */
export function LocationIssueMessage({ issue, children }: LocationIssueMessageProps) {
  const content = LOCATION_ISSUES[issue];
  const remedy = useRemedy(issue);
  useScreenAnnouncement(joinSentences(content.title, content.description));
  return (
    <StateMessage {...content}>
      {children}
      {remedy && <LabeledButton {...remedy} variant="tint" isCompact />}
    </StateMessage>
  );
}

/** Shows `issue` beside a stop that is known without a position. Tapping applies the remedy. */
export function LocationIssueBanner({ issue }: { issue: LocationIssue }) {
  const { icon, title } = LOCATION_ISSUES[issue];
  const remedy = useRemedy(issue);
  return <NoticeBanner icon={icon} text={title} detail={remedy?.label} onPress={remedy?.onPress} />;
}
