export * from './camera-cues';
export * from './camera-hint';
