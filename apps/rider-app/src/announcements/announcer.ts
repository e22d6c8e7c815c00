import { createAnnouncementQueue, type Announcement, type AnnouncementQueue } from '@buscue/core';

import type { DeviceServices } from '../device/device.types';
import type { AppStores } from '../store/app-stores';
import { createAnnouncementPlayer } from './announcement-player';

function needsCaption({ kind, caption }: Announcement): boolean {
  return caption !== undefined || kind === 'watch' || kind === 'arriving';
}

/** Returns the app's one announcement queue, which also keeps the caption current. */
export function createAnnouncer(services: DeviceServices, stores: AppStores): AnnouncementQueue {
  const queue = createAnnouncementQueue(createAnnouncementPlayer(services, stores), () =>
    Date.now(),
  );
  return {
    ...queue,
    enqueue(...announcements) {
      queue.enqueue(...announcements);
      for (const { text, caption = null } of announcements.filter(needsCaption)) {
        stores.caption.setState({ caption: { text, event: caption, createdAtMs: Date.now() } });
      }
    },
  };
}
