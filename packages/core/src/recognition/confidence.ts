/** From this confidence up, a code is announced as a bus and can confirm a watch. */
export const MATCH_CONFIDENCE = 0.7;

/** From this confidence up to `MATCH_CONFIDENCE`, a code is announced as "Possibly". */
export const POSSIBLE_CONFIDENCE = 0.4;
