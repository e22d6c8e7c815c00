import { parseArrivalsResponse } from './arrivals-response';
import {
  buildArrivalRow,
  buildArrivalsResponse,
  getServerTimeMs,
  STOP_ID,
} from './test-support/responses';

function parseAlerts(fields: object, stopSituationIds = ['alert'], rows: unknown[] = []) {
  const situations = [null, { id: 'alert', summary: { value: 'Stop closed' }, ...fields }];
  const body = buildArrivalsResponse(rows, { situations }, stopSituationIds);
  return parseArrivalsResponse(body, STOP_ID, 0).alerts;
}

describe('alerts', () => {
  it('reports an alert on the stop once, for the whole stop', () => {
    expect(parseAlerts({}, ['alert'], [buildArrivalRow({ situationIds: ['alert'] })])).toEqual([
      { id: 'alert', summary: 'Stop closed', description: '', routeIds: [] },
    ]);
  });

  it('limits an alert on the stop to the routes that it names', () => {
    expect(parseAlerts({ allAffects: [{ routeId: 'metro_720' }] })).toMatchObject([
      { routeIds: ['metro_720'] },
    ]);
  });

  it("reports a canceled trip's alert for its route", () => {
    const row = buildArrivalRow({ status: 'CANCELED', situationIds: ['alert'] });
    expect(parseAlerts({}, [], [row])).toMatchObject([{ routeIds: ['metro_720'] }]);
  });

  it('omits an alert that nothing refers to, and an id without a reference', () => {
    expect(parseAlerts({}, ['unknown'])).toEqual([]);
  });

  it('uses the description when there is no summary', () => {
    expect(parseAlerts({ summary: null, description: { value: 'Use\nbay 2' } })).toMatchObject([
      { summary: 'Use bay 2', description: '' },
    ]);
  });

  it.each([
    ['milliseconds', getServerTimeMs(-5), getServerTimeMs(5), 1],
    ['seconds', getServerTimeMs(-5) / 1000, getServerTimeMs(5) / 1000, 1],
    ['no end', getServerTimeMs(-5), 0, 1],
    ['a past end', 0, getServerTimeMs(-1) / 1000, 0],
    ['a future start', getServerTimeMs(1) / 1000, 0, 0],
  ])("evaluates a window with %s on the server's clock", (_condition, from, to, alertCount) => {
    expect(parseAlerts({ activeWindows: [{ from, to }] })).toHaveLength(alertCount);
  });
});
