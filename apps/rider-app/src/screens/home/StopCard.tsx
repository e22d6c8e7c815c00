import { formatSpokenStopWithDistance, isAccurateFix, joinSentences } from '@buscue/core';
import { ButtonRow, ContentCard, ScaledText, SPACE, StatusPill, TouchTarget } from '@buscue/ui';
import { StyleSheet } from 'react-native';

import { StopPills } from '../../components/StopPills';
import type { CurrentStop } from '../../hooks/useCurrentStop';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { selectLocationIssue } from '../../location/location-issues';
import { LocationIssueBanner } from '../../location/LocationIssueMessage';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';

/** Returns the reason to doubt that the stop is where the rider stands, if there is one. */
function getCaveat(origin: CurrentStop['origin'], isFixWeak: boolean): string | null {
  if (origin === 'last-used') return 'Last stop used';
  return origin === 'nearest' && isFixWeak ? 'Weak location' : null;
}

export function StopCard({ stop, origin }: CurrentStop) {
  const { announcer } = useRuntime();
  const navigation = useAppNavigation();
  const issue = useAppStore('location', selectLocationIssue);
  const hasLocationProblem = useAppStore('location', ({ problem }) => problem !== null);
  const isFixWeak = useAppStore('location', ({ fix }) => fix !== null && !isAccurateFix(fix));
  const isForeground = useAppStore('device', (device) => device.isForeground);
  const isConnected = useAppStore('device', (device) => device.isConnected);
  const isWatching = useAppStore('watch', ({ watch }) => watch !== null);

  // Offline, the arrivals' own banner gives the cause, and trying again cannot help.
  const hasIssueBanner = origin === 'last-used' && (isConnected || issue !== 'request-failed');
  const caveat = getCaveat(origin, isFixWeak);
  const description = joinSentences(caveat, formatSpokenStopWithDistance(stop));
  // Reopening the app names the stop again, except in the middle of a watch.
  useScreenAnnouncement(isForeground || isWatching ? description : null, {
    key: `${stop.id} ${origin}`,
  });

  const changeStopButton = {
    label: hasLocationProblem ? 'Search stop by name' : 'Change stop',
    onPress: () => navigation.navigate('ChangeStop'),
  };
  const guideButton = {
    label: 'Guide me',
    onPress: () => navigation.navigate('StopGuidance', { stop }),
  };
  return (
    <>
      <ContentCard>
        <TouchTarget
          label={description}
          onPress={() => announcer.enqueue({ kind: 'screen', text: description })}
          style={styles.summary}
        >
          <ScaledText variant="title">{stop.name}</ScaledText>
          <StopPills stop={stop}>
            {caveat && <StatusPill tone="caution" icon="help-circle" text={caveat} />}
          </StopPills>
        </TouchTarget>
        <ButtonRow
          buttons={hasLocationProblem ? [changeStopButton] : [changeStopButton, guideButton]}
        />
      </ContentCard>
      {issue && hasIssueBanner && <LocationIssueBanner issue={issue} />}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.sm, justifyContent: 'center' } });
