import { getErrorKind } from '@buscue/api-client/queries';
import {
  formatCount,
  formatSpokenName,
  formatSpokenRouteCode,
  getRouteOptionKey,
  joinSentences,
  type RouteOption,
} from '@buscue/core';
import type { Stop } from '@buscue/types';
import {
  LabeledButton,
  ListSection,
  LoadingPlaceholder,
  NoticeBanner,
  StateMessage,
} from '@buscue/ui';

import { FEED_FAILURE_TEXT } from '../../components/failure-text';
import { FavouriteToggle } from '../../components/FavouriteToggle';
import { FeedAgeBanner } from '../../components/FeedAgeBanner';
import { RouteRow } from '../../components/RouteRow';
import type { RouteOptionsState } from '../../hooks/useRouteOptions';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import type { BusChooser } from './useChooseBus';

const TYPING_PAUSE_MS = 900;
const ROUTES_FAILURE_TITLE = 'Cannot load this stop’s buses';
const DESTINATION_QUESTION = 'Which destination?';

interface RouteResultsProps {
  stop: Stop;
  chooser: BusChooser;
}

function describeNoMatch(code: string): string {
  return `No bus ${code} at this stop.`;
}

function hasSeveralDestinations({ findExactMatches, text }: BusChooser): boolean {
  return findExactMatches(text).length > 1;
}

function describeResult(chooser: BusChooser): string | null {
  const { result, routes } = chooser;
  if (result.kind === 'invalid') return result.message;
  if (result.kind === 'matches') {
    if (hasSeveralDestinations(chooser)) return DESTINATION_QUESTION;
    return `${formatCount(result.routes.length, 'bus', 'buses')} found`;
  }
  if (!routes.hasAllRoutes) return routes.routesError && ROUTES_FAILURE_TITLE;
  if (result.kind === 'all') return null;
  const codes = new Set(result.alternatives.map(({ code }) => formatSpokenRouteCode(code)));
  return joinSentences(
    describeNoMatch(formatSpokenRouteCode(result.code)),
    codes.size > 0 && `Closest: ${[...codes].join(', ')}`,
  );
}

function IncompleteRoutesMessage({ routes }: { routes: RouteOptionsState }) {
  if (!routes.routesError) return <LoadingPlaceholder label="Loading buses" rowCount={3} />;
  return (
    <StateMessage
      icon="cloud-alert"
      tone="caution"
      title={ROUTES_FAILURE_TITLE}
      description={FEED_FAILURE_TEXT[getErrorKind(routes.routesError)]}
    >
      <LabeledButton label="Try again" variant="tint" isCompact onPress={routes.retry} />
    </StateMessage>
  );
}

export function RouteResults({ stop, chooser }: RouteResultsProps) {
  const { result, routes } = chooser;
  useScreenAnnouncement(describeResult(chooser), { delayMs: TYPING_PAUSE_MS });

  function renderSection(options: readonly RouteOption[], title: string, spokenTitle?: string) {
    return (
      <ListSection title={title} spokenTitle={spokenTitle}>
        {options.map((option) => (
          <RouteRow
            key={getRouteOptionKey(option)}
            option={option}
            feed={routes.feed}
            accessory={<FavouriteToggle stop={stop} routeCode={option.code} />}
            onPress={() => chooser.watchRoute(option)}
          />
        ))}
      </ListSection>
    );
  }

  if (result.kind === 'invalid') return <NoticeBanner icon="alert-circle" text={result.message} />;
  const hasRoutes = result.kind !== 'no-match' && result.routes.length > 0;
  // Until every route is known, "no such bus" could be false.
  if (!hasRoutes && !routes.hasAllRoutes) return <IncompleteRoutesMessage routes={routes} />;
  if (result.kind === 'no-match') {
    return (
      <>
        <NoticeBanner
          icon="alert-circle"
          text={describeNoMatch(result.code)}
          spokenText={describeNoMatch(formatSpokenRouteCode(result.code))}
        />
        {result.alternatives.length > 0 && renderSection(result.alternatives, 'Closest numbers')}
      </>
    );
  }
  if (!hasRoutes) {
    return (
      <StateMessage
        icon="bus-alert"
        title="No buses at this stop today"
        description="Try another stop nearby."
      />
    );
  }
  return (
    <>
      <FeedAgeBanner feed={routes.feed} />
      {hasSeveralDestinations(chooser)
        ? renderSection(result.routes, DESTINATION_QUESTION)
        : renderSection(result.routes, `At ${stop.name}`, `At ${formatSpokenName(stop.name)}`)}
    </>
  );
}
