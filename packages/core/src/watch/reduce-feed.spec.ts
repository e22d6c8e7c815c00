import { buildAlert } from '../test-support/builders';
import { buildWatch, createWatchDriver, openWatch } from '../test-support/watch-driver';

describe('the opening summary', () => {
  it('gives the destination, the minutes and the stops, without pulses', () => {
    expect(createWatchDriver().refresh([{ minutes: 4, stopsAway: 2 }])).toEqual([
      { kind: 'watch', text: 'Bus 720 to Central Station in 4 minutes, 2 stops away' },
    ]);
  });

  it('marks the thresholds already passed as announced', () => {
    expect(openWatch({ minutes: 4 }).watch).toMatchObject({ state: 'near', announced: [5] });
  });

  it('is urgent when the bus is already arriving', () => {
    expect(createWatchDriver().refresh([{ minutes: 1 }])).toEqual([
      { kind: 'arriving', text: 'Bus 720 to Central Station is arriving', haptic: 'threshold' },
    ]);
  });

  it('says when no bus is scheduled', () => {
    expect(createWatchDriver().refresh([])).toMatchObject([
      { text: 'Bus 720 to Central Station. No buses currently scheduled' },
    ]);
  });

  it('reports a failed first request', () => {
    expect(createWatchDriver().failRefresh()).toMatchObject([
      { text: 'Bus 720 to Central Station. Arrival info unavailable' },
    ]);
  });
});

describe('thresholds', () => {
  it('states the true minutes, with two pulses', () => {
    expect(openWatch({ minutes: 6 }).refresh([{ minutes: 4 }])).toEqual([
      { kind: 'watch', text: 'Bus 720 in 4 minutes', haptic: 'threshold' },
    ]);
  });

  it('does not repeat a threshold when the prediction jitters across it', () => {
    const driver = openWatch({ minutes: 6 });
    driver.refresh([{ minutes: 5 }]);
    driver.refresh([{ minutes: 6 }]);
    expect(driver.refresh([{ minutes: 5 }])).toEqual([]);
  });

  it('speaks only the most urgent of several stages crossed at once', () => {
    const driver = openWatch({ minutes: 8 });
    expect(driver.refresh([{ minutes: 1 }])).toMatchObject([{ text: 'Bus 720 is arriving' }]);
    expect(driver.watch).toMatchObject({ state: 'arriving', announced: [5, 2, 0] });
  });

  it('counts down between refreshes', () => {
    expect(openWatch({ minutes: 6 }).wait(31)).toMatchObject([{ text: 'Bus 720 in 5 minutes' }]);
  });

  it('treats zero stops away as arriving', () => {
    const driver = openWatch({ minutes: 3 });
    expect(driver.refresh([{ minutes: 2, stopsAway: 0 }])).toMatchObject([{ kind: 'arriving' }]);
  });

  it('announces arriving with every threshold switched off', () => {
    const driver = createWatchDriver(buildWatch(), []);
    driver.refresh([{ minutes: 6 }]);
    expect(driver.refresh([{ minutes: 1 }])).toMatchObject([{ kind: 'arriving' }]);
  });

  it('does not announce a threshold that is added after the bus has passed a later one', () => {
    const driver = openWatch({ minutes: 4 });
    driver.thresholdsMin = [10, 5, 2];
    expect(driver.wait(1)).toEqual([]);
  });

  it('speaks a timetable arrival as scheduled, never as arriving', () => {
    const driver = openWatch({ minutes: 3, freshness: 'scheduled' });
    expect(driver.refresh([{ minutes: 1, freshness: 'scheduled' }])).toMatchObject([
      { text: 'Bus 720 scheduled in 1 minute, not tracked', haptic: 'threshold' },
    ]);
  });

  it('fires no threshold from data older than 90 s', () => {
    expect(openWatch({ minutes: 7 }).wait(91)).toEqual([]);
  });

  it('gives a frequency trip its headway and no threshold', () => {
    const driver = createWatchDriver();
    const trip = { minutes: 1, freshness: 'scheduled', headwayMin: 10 } as const;
    expect([...driver.refresh([trip]), ...driver.refresh([trip])]).toEqual([
      {
        kind: 'watch',
        text: 'Bus 720 to Central Station runs about every 10 minutes, not tracked',
      },
    ]);
  });
});

describe('following a trip', () => {
  it('ignores other routes', () => {
    const driver = openWatch({ minutes: 9 });
    const otherRoute = { routeCode: '401', tripKey: 'other', minutes: 1 };
    expect(driver.refresh([otherRoute, { minutes: 8 }])).toEqual([]);
  });

  it('ignores trips to the route’s other destinations', () => {
    const driver = createWatchDriver(buildWatch({ excludedDestinations: ['Depot'] }));
    driver.refresh([{ tripKey: 'depot', destination: 'DEPOT', minutes: 1 }, { minutes: 8 }]);
    expect(driver.watch.trip?.tripKey).toBe('trip-1');
  });

  it('says that a vanished trip may have left, and gives the next', () => {
    expect(openWatch({ minutes: 1 }).refresh([{ tripKey: 'next', minutes: 14 }])).toMatchObject([
      { text: '720 may have left. Next one in 14 minutes', caption: '720 may have left' },
    ]);
  });

  it('starts a new watch for the next trip', () => {
    const driver = openWatch({ minutes: 1 });
    driver.refresh([{ tripKey: 'next', minutes: 14 }]);
    expect(driver.watch).toMatchObject({ id: 'watch-2', state: 'waiting', announced: [] });
  });

  it('says so when the last trip has left', () => {
    expect(openWatch({ minutes: 1 }).refresh([])).toMatchObject([
      { text: '720 may have left. No buses currently scheduled' },
    ]);
  });

  it('announces a bus that appears after none was listed', () => {
    expect(openWatch().refresh([{ minutes: 20 }])).toMatchObject([
      { text: 'Bus 720 in 20 minutes' },
    ]);
  });

  it('repeats no threshold for a trip that vanishes and returns', () => {
    const driver = openWatch({ minutes: 4 });
    driver.refresh([]);
    expect(driver.refresh([{ minutes: 3 }])).toEqual([
      { kind: 'watch', text: 'Bus 720 in 3 minutes' },
    ]);
  });

  it('moves to an earlier trip that overtakes', () => {
    const driver = openWatch({ minutes: 15 });
    expect(driver.refresh([{ tripKey: 'earlier', minutes: 8 }, { minutes: 14 }])).toMatchObject([
      { text: 'An earlier 720 is coming. Bus 720 in 8 minutes' },
    ]);
  });

  it('stays silent while bunched buses trade places', () => {
    const driver = openWatch({ minutes: 4 }, { tripKey: 'second', minutes: 4 });
    expect(driver.refresh([{ tripKey: 'second', minutes: 3 }, { minutes: 4 }])).toEqual([]);
  });

  it('announces a delay of 3 minutes once', () => {
    const driver = openWatch({ minutes: 8 });
    expect([
      ...driver.refresh([{ minutes: 11 }]),
      ...driver.refresh([{ minutes: 11 }]),
    ]).toMatchObject([{ text: '720 is delayed. Now in 11 minutes' }]);
  });

  it('announces a bus again when it was delayed after arriving', () => {
    const driver = openWatch({ minutes: 1 });
    driver.refresh([{ minutes: 6 }]);
    expect([...driver.refresh([{ minutes: 1 }]), ...driver.refresh([{ minutes: 0 }])]).toEqual([
      { kind: 'arriving', text: 'Delayed bus 720 in 1 minute', haptic: 'threshold' },
    ]);
  });

  it('announces the change from live to scheduled once', () => {
    const driver = openWatch({ minutes: 9 });
    const announcements = (['scheduled', 'realtime', 'scheduled'] as const).flatMap((freshness) =>
      driver.refresh([{ minutes: 8, freshness }]),
    );
    expect(announcements).toMatchObject([
      { text: 'Live tracking lost for 720. Now scheduled in 8 minutes, not tracked' },
    ]);
  });
});

describe('outages', () => {
  it('announces the loss once, with the age and the due time', () => {
    const driver = openWatch({ minutes: 20 });
    driver.wait(90);
    expect([...driver.failRefresh(), ...driver.failRefresh()]).toMatchObject([
      {
        text: expect.stringMatching(
          /^Arrival info unavailable. Updated 2 minutes ago, offline. 720 was due at \d/,
        ),
      },
    ]);
  });

  it('announces the recovery once', () => {
    const driver = openWatch({ minutes: 20 });
    driver.failRefresh();
    expect([...driver.refresh([{ minutes: 19 }]), ...driver.wait(1)]).toMatchObject([
      { text: 'Arrival info is back. Bus 720 in 19 minutes' },
    ]);
  });
});

describe('alerts', () => {
  it('announces an alert for the stop once', () => {
    const driver = openWatch({ minutes: 20 });
    const refreshWithAlert = () => driver.refresh([{ minutes: 19 }], [buildAlert()]);
    expect([...refreshWithAlert(), ...refreshWithAlert()]).toEqual([
      { kind: 'alert', text: 'Service alert: Stop closed' },
    ]);
  });

  it('ignores an alert for another route', () => {
    const alert = buildAlert({ routeIds: ['route-401'] });
    expect(openWatch({ minutes: 20 }).refresh([{ minutes: 19 }], [alert])).toEqual([]);
  });

  it('speaks two alerts, the stop’s first, and counts the rest', () => {
    const alerts = [
      buildAlert({ id: 'a', summary: 'Detour', routeIds: ['route-720'] }),
      buildAlert({ id: 'b', summary: 'New fares', routeIds: ['route-720'] }),
      buildAlert({ id: 'c' }),
    ];
    expect(openWatch({ minutes: 20 }).refresh([{ minutes: 19 }], alerts)).toMatchObject([
      { text: 'Service alert: Stop closed. Service alert: Detour. 1 more alert on screen' },
    ]);
  });
});
