import { buildSighting, createWatchDriver, openWatch } from '../test-support/watch-driver';
import { describeWatchStatus } from './watch-text';

function describeDriver(driver: ReturnType<typeof openWatch>, failure: 'timeout' | null = null) {
  return describeWatchStatus(driver.watch, { snapshot: driver.snapshot, failure }, driver.nowMs);
}

describe('describeWatchStatus', () => {
  it('gives the next two buses', () => {
    const driver = openWatch({ minutes: 4, stopsAway: 1 }, { tripKey: 'next', minutes: 16 });
    expect(describeDriver(driver)).toBe(
      'Bus 720 to Central Station in 4 minutes, 1 stop away. Next one in 16 minutes',
    );
  });

  it('speaks the trip’s own headsign in whole words', () => {
    expect(describeDriver(openWatch({ minutes: 4, destination: 'Pine St' }))).toBe(
      'Bus 720 to Pine Street in 4 minutes',
    );
  });

  it('gives no countdown from stale data', () => {
    const driver = openWatch({ minutes: 9 });
    driver.wait(91);
    expect(describeDriver(driver)).toBe('Bus 720 to Central Station. Checking arrivals');
  });

  it('reports a failure', () => {
    expect(describeDriver(createWatchDriver(), 'timeout')).toBe(
      'Bus 720 to Central Station. Arrival info unavailable',
    );
  });

  it('gives the time of a match, without saying that the bus is still here', () => {
    const driver = openWatch({ minutes: 1 });
    driver.recognise(buildSighting());
    expect(describeDriver(driver)).toMatch(/^Bus 720 to Central Station, seen by the camera at \d/);
  });
});
