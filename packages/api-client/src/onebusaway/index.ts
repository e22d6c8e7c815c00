export { parseArrivalsResponse } from './arrivals-response';
export { createOneBusAwaySource, type OneBusAwayOptions } from './onebusaway.api';
export { parseStopListResponse } from './stop-list-response';
