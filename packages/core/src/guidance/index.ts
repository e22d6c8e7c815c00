export { INITIAL_GUIDANCE_STATE } from './guidance-state';
export type { GuidanceEvent, GuidanceState, GuidanceView } from './guidance-state';
export { describeGuidance } from './guidance-text';
export { reduceGuidance } from './reduce-guidance';
