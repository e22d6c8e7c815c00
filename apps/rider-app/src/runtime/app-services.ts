import type { ArrivalSource, BusRecognizer, SpeechToText } from '@buscue/types';

import type { DeviceServices } from '../device/device.types';

/** Everything outside the app. The entry point hands it in. */
export interface AppServices extends DeviceServices {
  arrivalSource: ArrivalSource;
  /** Null when no recognition server is configured. */
  busRecognizer: BusRecognizer | null;
  /** Null when no transcription server is configured. */
  speechToText: SpeechToText | null;
}
