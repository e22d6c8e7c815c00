export { filterStopsByName } from './filter-stops';
export { rankNearbyStops } from './rank-stops';
export { selectSearchKeywords } from './search-keywords';
