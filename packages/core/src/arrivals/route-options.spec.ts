import { buildArrival, buildRoute } from '../test-support/builders';
import { listComingOptions, listRouteOptions } from './route-options';

const TWO_DESTINATIONS = [buildRoute(), buildRoute({ destination: 'Depot' })];

describe('listRouteOptions', () => {
  it('gives each destination its own next bus', () => {
    const arrivals = [buildArrival({ tripKey: 'depot', destination: 'Depot' }), buildArrival()];
    const options = listRouteOptions(TWO_DESTINATIONS, arrivals);
    expect(options.map(({ nextArrival }) => nextArrival?.tripKey)).toEqual(['trip-1', 'depot']);
  });

  it('keeps a trip whose headsign differs from the timetable’s', () => {
    const arrival = buildArrival({ destination: 'Central Stn via Mall' });
    expect(listRouteOptions([buildRoute()], [arrival])).toMatchObject([{ nextArrival: arrival }]);
  });

  it('lists a route that appears only in the arrivals, once', () => {
    const arrivals = [buildArrival(), buildArrival({ tripKey: 'later' })];
    expect(listRouteOptions([], arrivals)).toMatchObject([buildRoute()]);
  });
});

describe('listComingOptions', () => {
  it('sorts by time, and omits routes with no bus', () => {
    const routes = ['1', '2', '3'].map((code) => buildRoute({ code }));
    const arrivals = [
      buildArrival({ routeCode: '3', tripKey: 'first', minutes: 2 }),
      buildArrival({ routeCode: '1', tripKey: 'second', minutes: 9 }),
    ];
    const options = listComingOptions(listRouteOptions(routes, arrivals));
    expect(options.map(({ code }) => code)).toEqual(['3', '1']);
  });

  it('lists a bus once when it fits two destinations', () => {
    const options = listRouteOptions(TWO_DESTINATIONS, [buildArrival({ destination: 'Mall' })]);
    expect(listComingOptions(options)).toHaveLength(1);
  });
});
