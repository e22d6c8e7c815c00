import { buildFix } from '../test-support/builders';
import { buildSighting, openWatch } from '../test-support/watch-driver';

const FAR_FIX = buildFix({ lat: 47.604 });

function openConfirmedWatch(minutes: number) {
  const driver = openWatch({ minutes }, { tripKey: 'next', minutes: 15 });
  driver.recognise(buildSighting());
  return driver;
}

describe('a confirmed watch', () => {
  it('results from a match', () => {
    expect(openConfirmedWatch(1).watch.state).toBe('confirmed');
  });

  it('does not result from a possible sighting', () => {
    const driver = openWatch({ minutes: 1 });
    driver.recognise(buildSighting({ band: 'possible', confidence: 0.69 }));
    expect(driver.watch.state).toBe('arriving');
  });

  it('says nothing when its trip leaves', () => {
    expect(openConfirmedWatch(1).refresh([{ tripKey: 'next', minutes: 1 }])).toEqual([]);
  });

  it('ends silently 10 minutes after the match', () => {
    const driver = openConfirmedWatch(1);
    driver.wait(599);
    expect(driver.watch.state).toBe('confirmed');
    expect(driver.wait(1)).toEqual([]);
    expect(driver.watch.state).toBe('ended');
  });
});

describe('a match that live data contradicts', () => {
  it('still announces the followed trip once when it is arriving', () => {
    const driver = openConfirmedWatch(8);
    expect([...driver.refresh([{ minutes: 1 }]), ...driver.refresh([{ minutes: 0 }])]).toEqual([
      { kind: 'arriving', text: 'Bus 720 is arriving', haptic: 'threshold' },
    ]);
  });

  it('does not announce it from stale data', () => {
    expect(openConfirmedWatch(4).wait(200)).toEqual([]);
  });

  it('announces the end of the watch', () => {
    expect(openConfirmedWatch(14).wait(600)).toMatchObject([{ text: 'Stopped watching 720' }]);
  });
});

describe('keep waiting', () => {
  it('follows the next trip while the full bus is still listed', () => {
    const driver = openConfirmedWatch(1);
    driver.keepWaiting();
    expect(driver.wait(1)).toMatchObject([{ text: 'Bus 720 to Central Station in 15 minutes' }]);
  });

  it('keeps a trip that was still distant at the match', () => {
    const driver = openConfirmedWatch(8);
    driver.keepWaiting();
    expect(driver.wait(1)).toMatchObject([{ text: 'Bus 720 to Central Station in 8 minutes' }]);
  });

  it('returns to a skipped trip that turns out to be distant', () => {
    const driver = openConfirmedWatch(1);
    driver.keepWaiting();
    driver.refresh([{ minutes: 6 }, { tripKey: 'next', minutes: 14 }]);
    expect(driver.watch.trip?.tripKey).toBe('trip-1');
  });
});

describe('ending a watch', () => {
  it.each(['stop', 'board'] as const)('ends on a %s event', (type) => {
    const driver = openWatch({ minutes: 9 });
    driver.dispatch({ type });
    expect(driver.watch.state).toBe('ended');
  });

  it('is final', () => {
    const driver = openWatch({ minutes: 9 });
    driver.dispatch({ type: 'stop' });
    expect(driver.recognise(buildSighting())).toEqual([]);
    expect(driver.watch.state).toBe('ended');
  });

  it('ends two hours after the rider started it, across departures', () => {
    const driver = openWatch({ minutes: 1 });
    driver.refresh([{ tripKey: 'next', minutes: 130 }]);
    expect(driver.wait(7_140)).toMatchObject([{ text: 'Stopped watching 720 after two hours' }]);
  });

  it('ends when the rider was at the stop and is over 300 m from it', () => {
    const driver = openWatch({ minutes: 9 });
    driver.dispatch({ type: 'location', fix: buildFix() });
    expect(driver.dispatch({ type: 'location', fix: FAR_FIX })).toMatchObject([
      { text: 'Stopped watching 720 because you left the stop' },
    ]);
  });

  it('continues for a rider who has not reached the stop yet', () => {
    const driver = openWatch({ minutes: 9 });
    driver.dispatch({ type: 'location', fix: FAR_FIX });
    expect(driver.watch.state).toBe('waiting');
  });

  it('ignores an inaccurate fix', () => {
    const driver = openWatch({ minutes: 9 });
    driver.dispatch({ type: 'location', fix: buildFix() });
    driver.dispatch({ type: 'location', fix: { ...FAR_FIX, accuracyM: 400 } });
    expect(driver.watch.state).toBe('waiting');
  });
});
