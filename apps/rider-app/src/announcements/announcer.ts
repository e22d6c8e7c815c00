import {
  createAnnouncementQueue,
  joinSentences,
  type Announcement,
  type AnnouncementKind,
  type AnnouncementQueue,
} from '@buscue/core';

import type { DeviceServices } from '../device/device.types';
import type { AppStores } from '../store/app-stores';
import type { Caption } from '../store/caption.store';
import { createAnnouncementPlayer } from './announcement-player';

/** The watch can announce these on any screen. */
const WATCH_KINDS: readonly AnnouncementKind[] = ['arriving', 'watch', 'alert'];

function isFromWatch({ kind }: Announcement): boolean {
  return WATCH_KINDS.includes(kind);
}

/** Returns one caption for all of `announcements` that need one, or null. */
function buildCaption(announcements: readonly Announcement[]): Caption | null {
  const captioned = announcements.filter((item) => item.caption !== undefined || isFromWatch(item));
  if (captioned.length === 0) return null;
  return {
    text: joinSentences(...captioned.map(({ text }) => text)),
    event: joinSentences(...captioned.map(({ caption = null }) => caption)) || null,
    createdAtMs: Date.now(),
  };
}

/** Returns the app's one announcement queue, which also keeps the caption current. */
export function createAnnouncer(services: DeviceServices, stores: AppStores): AnnouncementQueue {
  const queue = createAnnouncementQueue(createAnnouncementPlayer(services, stores), () =>
    Date.now(),
  );
  return {
    ...queue,
    enqueue(...announcements) {
      // Directly after a real announcement, a sample of the match pattern would be taken for one.
      if (announcements.some(isFromWatch)) queue.cancel('sample');
      queue.enqueue(...announcements);
      const caption = buildCaption(announcements);
      if (caption) stores.caption.setState({ caption });
    },
  };
}
