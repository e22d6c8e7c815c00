import { rankNearbyStops } from './rank-stops';
import { buildStop } from './test-support/stop-builder';

const ORIGIN = { lat: 0, lon: 0 };
const STOPS = [
  buildStop({ id: 'far', lat: 0.004 }),
  buildStop({ id: 'corner', lat: 0.004, lon: 0.004 }),
  buildStop({ id: 'near', lon: -0.001 }),
];

describe('rankNearbyStops', () => {
  it('sorts the stops within the radius by distance, whatever their names', () => {
    expect(rankNearbyStops(STOPS, ORIGIN, 500, 10)).toMatchObject([
      { id: 'near', distanceM: 111 },
      { id: 'far', distanceM: 445 },
    ]);
  });

  it('applies the limit after sorting', () => {
    expect(rankNearbyStops(STOPS, ORIGIN, 500, 1)).toMatchObject([{ id: 'near' }]);
  });

  it('includes a stop at exactly the radius', () => {
    expect(rankNearbyStops(STOPS, ORIGIN, 111, 10)).toHaveLength(1);
  });

  it('leaves its input unchanged', () => {
    rankNearbyStops(STOPS, ORIGIN, 500, 10);
    expect(STOPS[0]).toMatchObject({ id: 'far', distanceM: null });
  });
});
