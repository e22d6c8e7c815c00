import { getErrorKind } from '@buscue/api-client/queries';
import { formatCount, joinSentences } from '@buscue/core';
import {
  LabeledButton,
  LoadingPlaceholder,
  NoticeBanner,
  ScaledText,
  StateMessage,
} from '@buscue/ui';

import { FEED_FAILURE_TEXT } from '../../components/failure-text';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { StopSection } from './StopSection';
import { MAX_SEARCH_LENGTH, type StopSearchInput } from './useStopSearchInput';

const MAX_RESULT_COUNT = 25;
const TOO_LONG_TEXT = `That is too long for a stop name. Use ${MAX_SEARCH_LENGTH} characters or fewer.`;
const FAILURE_TITLE = 'Cannot search for stops';

function describeResults({ isTooLong, query, searchText }: StopSearchInput): string | null {
  if (isTooLong) return TOO_LONG_TEXT;
  if (query.error)
    return joinSentences(FAILURE_TITLE, FEED_FAILURE_TEXT[getErrorKind(query.error)]);
  if (!query.data) return null;
  const count = query.data.length === 0 ? 'No stops' : formatCount(query.data.length, 'stop');
  return `${count} found for ${searchText}`;
}

export function StopSearchResults({ search }: { search: StopSearchInput }) {
  const { isTooLong, query } = search;
  useScreenAnnouncement(describeResults(search));

  if (isTooLong) return <NoticeBanner icon="alert-circle" text={TOO_LONG_TEXT} />;
  if (query.error) {
    const description = FEED_FAILURE_TEXT[getErrorKind(query.error)];
    return (
      <StateMessage
        icon="cloud-alert"
        tone="caution"
        title={FAILURE_TITLE}
        description={description}
      >
        <LabeledButton label="Try again" variant="tint" isCompact onPress={query.refetch} />
      </StateMessage>
    );
  }
  if (!query.data) return <LoadingPlaceholder label="Searching" rowCount={3} />;
  if (query.data.length === 0) {
    return (
      <StateMessage
        icon="map-search"
        title="No stops found"
        description="Try one word of the name, or the number on the stop’s sign."
      />
    );
  }
  return (
    <>
      <StopSection
        title={`${formatCount(query.data.length, 'stop')} found`}
        stops={query.data.slice(0, MAX_RESULT_COUNT)}
      />
      {query.data.length > MAX_RESULT_COUNT && (
        <ScaledText>These are the first {MAX_RESULT_COUNT}. Add a word to narrow them.</ScaledText>
      )}
    </>
  );
}
