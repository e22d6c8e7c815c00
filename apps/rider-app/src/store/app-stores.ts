import { createCaptionStore } from './caption.store';
import { createCurrentStopStore } from './current-stop.store';
import { createDeviceStore } from './device.store';
import { createFavouritesStore } from './favourites.store';
import { createLocationStore } from './location.store';
import { createRecognitionsStore } from './recognitions.store';
import { createSettingsStore } from './settings.store';
import { createStopNotesStore } from './stop-notes.store';
import { createWatchStore } from './watch.store';

export function createAppStores() {
  return {
    caption: createCaptionStore(),
    currentStop: createCurrentStopStore(),
    device: createDeviceStore(),
    favourites: createFavouritesStore(),
    location: createLocationStore(),
    recognitions: createRecognitionsStore(),
    settings: createSettingsStore(),
    stopNotes: createStopNotesStore(),
    watch: createWatchStore(),
  };
}

export type AppStores = ReturnType<typeof createAppStores>;
