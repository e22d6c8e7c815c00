import { formatCount, selectAlerts } from '@buscue/core';
import { NoticeBanner } from '@buscue/ui';

import type { StopFeed } from '../hooks/useStopFeed';
import { useAppNavigation } from '../navigation/navigation.types';

interface AlertsBannerProps {
  feed: StopFeed;
  stopId: string;
  /** Null for the alerts of every route at the stop. */
  routeId: string | null;
}

/** Shows the first service alert, and opens them all in full. */
export function AlertsBanner({ feed, stopId, routeId }: AlertsBannerProps) {
  const navigation = useAppNavigation();
  const alerts = selectAlerts(feed.snapshot?.alerts ?? [], routeId);
  if (!alerts[0]) return null;
  return (
    <NoticeBanner
      icon="alert"
      text={formatCount(alerts.length, 'service alert')}
      detail={alerts[0].summary}
      onPress={() => navigation.navigate('ServiceAlerts', { stopId, routeId })}
    />
  );
}
