import {
  createOneBusAwaySource,
  createPaddlexRecognizer,
  createTranscriptionClient,
  type ServiceConfig,
} from '@buscue/api-client';

import { createDeviceServices, cropImage } from '../device';
import type { AppServices } from './app-services';

export function createProductionServices({ feed, ocr, transcription }: ServiceConfig): AppServices {
  return {
    ...createDeviceServices(),
    arrivalSource: createOneBusAwaySource(feed),
    busRecognizer: ocr && createPaddlexRecognizer({ ...ocr, cropImage }),
    speechToText: transcription && createTranscriptionClient(transcription),
  };
}
