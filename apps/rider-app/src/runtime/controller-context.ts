import type { ArrivalsFeed } from '@buscue/api-client/queries';
import type { AnnouncementQueue } from '@buscue/core';
import type { QueryClient } from '@tanstack/react-query';

import type { AppStores } from '../store/app-stores';
import type { AppServices } from './app-services';

/** What the controllers share. */
export interface ControllerContext {
  services: AppServices;
  stores: AppStores;
  queryClient: QueryClient;
  arrivalsFeed: ArrivalsFeed;
  announcer: AnnouncementQueue;
}
