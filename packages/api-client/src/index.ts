export * from './config';
export * from './onebusaway';
export * from './paddlex';
export * from './transcription';
