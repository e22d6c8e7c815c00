import { LabeledButton, LoadingPlaceholder } from '@buscue/ui';

import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { selectLocationIssue } from '../../location/location-issues';
import { LocationIssueMessage } from '../../location/LocationIssueMessage';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore } from '../../runtime/runtime.hooks';

const LOCATING_TEXT = 'Finding your stop';
/** A stop that is found sooner needs no word about the wait. */
const LOCATING_ANNOUNCEMENT_DELAY_MS = 1_500;

/** Takes the place of the stop card while there is no current stop. */
export function MissingStopMessage() {
  const navigation = useAppNavigation();
  const issue = useAppStore('location', selectLocationIssue);
  useScreenAnnouncement(issue ? null : LOCATING_TEXT, { delayMs: LOCATING_ANNOUNCEMENT_DELAY_MS });

  const searchButton = (
    <LabeledButton
      label="Search stop by name"
      icon="magnify"
      onPress={() => navigation.navigate('ChangeStop')}
    />
  );
  if (issue) return <LocationIssueMessage issue={issue}>{searchButton}</LocationIssueMessage>;
  return (
    <>
      <LoadingPlaceholder label={LOCATING_TEXT} rowCount={2} />
      {searchButton}
    </>
  );
}
