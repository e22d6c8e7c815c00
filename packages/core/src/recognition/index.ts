export { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from './confidence';
export { restoreDestinationSpaces } from './destination-spaces';
export { planCloseUp } from './plan-close-up';
export { selectRouteCodes } from './select-route-codes';
export { createFrameView, type Crop, type TextLine, type View } from './view';
