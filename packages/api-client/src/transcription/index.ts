export { createTranscriptionClient, type TranscriptionOptions } from './transcription.api';
