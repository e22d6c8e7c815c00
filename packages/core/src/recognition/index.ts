export { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from './confidence';
