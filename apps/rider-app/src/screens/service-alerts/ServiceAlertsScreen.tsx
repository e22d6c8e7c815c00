import { joinSentences, selectAlerts, type RouteOption } from '@buscue/core';
import type { ServiceAlert } from '@buscue/types';
import {
  ContentCard,
  LabeledButton,
  ScaledText,
  SPACE,
  StateMessage,
  StatusPill,
} from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

import { AppScreen } from '../../components/AppScreen';
import { FeedAgeBanner } from '../../components/FeedAgeBanner';
import { useRouteOptions } from '../../hooks/useRouteOptions';
import type { ScreenProps } from '../../navigation/navigation.types';
import { useRuntime } from '../../runtime/runtime.hooks';

function describeScope({ routeIds }: ServiceAlert, options: readonly RouteOption[]): string {
  if (routeIds.length === 0) return 'This stop';
  const codes = new Set(options.filter(({ id }) => routeIds.includes(id)).map(({ code }) => code));
  return codes.size > 0 ? `Bus ${[...codes].join(', ')}` : 'Some buses';
}

function describeHeading(alert: ServiceAlert, options: readonly RouteOption[]): string {
  return joinSentences(describeScope(alert, options), alert.summary);
}

export function ServiceAlertsScreen({ route }: ScreenProps<'ServiceAlerts'>) {
  const { announcer } = useRuntime();
  const { feed, options } = useRouteOptions(route.params.stopId);
  const alerts = selectAlerts(feed.snapshot?.alerts ?? [], route.params.routeId);

  function readAlerts() {
    const text = joinSentences(
      ...alerts.flatMap((alert) => [describeHeading(alert, options), alert.description]),
    );
    announcer.enqueue({ kind: 'screen', text });
  }

  const footer = alerts.length > 0 && (
    <LabeledButton label="Read aloud" icon="volume-high" onPress={readAlerts} />
  );
  return (
    <AppScreen title="Service alerts" footer={footer}>
      <FeedAgeBanner feed={feed} />
      {alerts.map((alert) => (
        <ContentCard key={alert.id}>
          <View
            accessible
            role="heading"
            aria-label={describeHeading(alert, options)}
            style={styles.heading}
          >
            <StatusPill tone="caution" icon="alert" text={describeScope(alert, options)} />
            <ScaledText variant="heading">{alert.summary}</ScaledText>
          </View>
          {alert.description ? <ScaledText>{alert.description}</ScaledText> : null}
        </ContentCard>
      ))}
      {alerts.length === 0 && (
        <StateMessage
          icon="check-circle"
          tone="live"
          title="No service alerts"
          description="The alerts for this stop have ended."
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start', gap: SPACE.md } });
