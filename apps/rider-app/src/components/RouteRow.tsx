import {
  formatArrivalTime,
  formatFreshness,
  formatSpokenRoute,
  type DualText,
  type RouteOption,
} from '@buscue/core';
import { ListRow, RouteCodeBadge, useTheme } from '@buscue/ui';
import type { ReactNode } from 'react';

import type { StopFeed } from '../hooks/useStopFeed';

interface RouteRowProps {
  option: RouteOption;
  feed: StopFeed;
  accessory?: ReactNode;
  onPress(): void;
}

function describeTime({ nextArrival }: RouteOption, { isCurrent, nowMs }: StopFeed): DualText {
  if (nextArrival) return formatArrivalTime(nextArrival, isCurrent, nowMs);
  const display = isCurrent ? 'None due' : 'Time unknown';
  return { display, spoken: display.toLowerCase() };
}

/** A route with its next bus. */
export function RouteRow({ option, feed, accessory, onPress }: RouteRowProps) {
  const { isStacked } = useTheme();
  const { code, nextArrival } = option;
  const destination = nextArrival?.destination || option.destination;
  const time = describeTime(option, feed);
  const freshness = nextArrival && feed.isCurrent ? formatFreshness(nextArrival) : '';
  const labelParts = [
    `Bus ${formatSpokenRoute(code, destination)}`,
    time.spoken,
    freshness.toLowerCase(),
  ];
  return (
    <ListRow
      label={labelParts.filter(Boolean).join(', ')}
      leading={<RouteCodeBadge code={code} />}
      title={time.display}
      subtitle={[destination, freshness].filter(Boolean).join(isStacked ? '\n' : '\u00a0· ')}
      accessory={accessory}
      onPress={onPress}
    />
  );
}
