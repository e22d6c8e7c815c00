export { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from './confidence';
export { planCloseUp } from './plan-close-up';
export { selectRouteCodes } from './select-route-codes';
export { createFrameView, type Crop, type TextLine, type View } from './view';
