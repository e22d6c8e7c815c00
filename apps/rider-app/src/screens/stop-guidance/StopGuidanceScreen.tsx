import {
  describeGuidance,
  formatDistance,
  formatSpokenDistance,
  formatSpokenStop,
} from '@buscue/core';
import type { Stop } from '@buscue/types';
import {
  ContentCard,
  IconButton,
  LabeledButton,
  NoticeBanner,
  ScaledText,
  SPACE,
  useTheme,
} from '@buscue/ui';
import { StyleSheet } from 'react-native';

import { AppScreen } from '../../components/AppScreen';
import { formatWrappableDirection } from '../../components/direction-text';
import { StopPills } from '../../components/StopPills';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { LocationIssueMessage } from '../../location/LocationIssueMessage';
import { useAppNavigation, type ScreenProps } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { findNoteText } from '../../store/stop-notes.store';
import { GuidanceDial } from './GuidanceDial';
import { useStopGuidance } from './useStopGuidance';

function describeLimits(accuracy: string): string {
  return `Straight line, accurate to about ${accuracy}. There may be a road in between.`;
}

function StopHeader({ stop }: { stop: Stop }) {
  return (
    <ContentCard accessible aria-label={formatSpokenStop(stop)} style={styles.header}>
      <ScaledText variant="heading">{stop.name}</ScaledText>
      {stop.direction && <StopPills stop={{ ...stop, distanceM: null }} />}
    </ContentCard>
  );
}

function StopGuidance({ stop }: { stop: Stop }) {
  const { announcer, stopSelector } = useRuntime();
  const navigation = useAppNavigation();
  const { isStacked } = useTheme();
  const note = useAppStore('stopNotes', ({ notes }) => findNoteText(notes, stop.id));
  const guidance = useStopGuidance(stop, note);
  useKeepAwake();

  const { view, otherStop } = guidance;
  const description = describeGuidance(guidance, note);
  const editNote = () => navigation.navigate('StopNote', { stop });

  function switchStop(nextStop: Stop) {
    stopSelector.chooseStop(nextStop);
    navigation.setParams({ stop: nextStop });
  }

  const noteButton = (
    <IconButton
      icon="note-edit-outline"
      label={note ? 'Edit note' : 'Add a note'}
      onPress={editNote}
    />
  );
  const footer = (
    <LabeledButton
      label="Say it again"
      icon="volume-high"
      onPress={() => announcer.enqueue({ kind: 'hint', text: description })}
    />
  );
  return (
    <AppScreen title="Guide me" action={noteButton} footer={footer}>
      {!isStacked && <StopHeader stop={stop} />}
      <GuidanceDial view={view} label={description} />
      {isStacked && <StopHeader stop={stop} />}
      {note && <NoticeBanner tone="tint" icon="note-text" text="Your note" detail={note} />}
      {otherStop && (
        <NoticeBanner
          tone="tint"
          icon="swap-horizontal"
          text={`Switch to ${[otherStop.name, formatWrappableDirection(otherStop.direction, isStacked)].filter(Boolean).join(', ')}`}
          spokenText={`Switch to ${formatSpokenStop(otherStop)}`}
          detail="That stop is also near you."
          onPress={() => switchStop(otherStop)}
        />
      )}
      {view.kind === 'directing' && (
        <NoticeBanner
          icon="information"
          text={describeLimits(formatDistance(view.accuracyM))}
          spokenText={describeLimits(formatSpokenDistance(view.accuracyM))}
        />
      )}
    </AppScreen>
  );
}

export function StopGuidanceScreen({ route }: ScreenProps<'StopGuidance'>) {
  const { stop } = route.params;
  const problem = useAppStore('location', (location) => location.problem);
  if (!problem) return <StopGuidance key={stop.id} stop={stop} />;
  return (
    <AppScreen title="Guide me">
      <StopHeader stop={stop} />
      <LocationIssueMessage issue={problem} />
    </AppScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm } });
