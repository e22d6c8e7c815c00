import { NOW_MS } from '../test-support/builders';
import { buildSighting, openWatch } from '../test-support/watch-driver';
import { buildRecognitionReport } from './recognition-report';

const OTHER_BUS = buildSighting({ code: '401' });

describe('buildRecognitionReport', () => {
  it('announces a match with three long pulses', () => {
    expect(openWatch({ minutes: 1 }).recognise(buildSighting())).toEqual([
      { kind: 'match', text: 'Your bus 720 is here', haptic: 'match' },
    ]);
  });

  it.each(['720A', '72', '1720', '720*', '72O'])('does not match %s with 720', (code) => {
    expect(openWatch({ minutes: 4 }).recognise(buildSighting({ code }))).toMatchObject([
      { kind: 'detection', haptic: 'non-match' },
    ]);
  });

  it('gives a possible sighting no pulse', () => {
    const sighting = buildSighting({ code: '401', band: 'possible' });
    expect(openWatch({ minutes: 4 }).recognise(sighting)).toEqual([
      { kind: 'detection', text: 'Possibly 401, hold steady' },
    ]);
  });

  it('announces only the number without a watch', () => {
    const report = buildRecognitionReport([buildSighting()], null, null, NOW_MS);
    expect(report?.announcement).toEqual({
      kind: 'detection',
      text: 'Bus 720',
      haptic: 'non-match',
    });
  });

  it('speaks the watched route first when two buses are in the frame', () => {
    expect(openWatch({ minutes: 1 }).recognise(OTHER_BUS, buildSighting())).toMatchObject([
      { text: 'Your bus 720 is here. Bus 401, not yours', haptic: 'match' },
    ]);
  });

  it('withholds the non-match pulse while the watched route is possibly in the frame', () => {
    const possibleMatch = buildSighting({ band: 'possible' });
    expect(openWatch({ minutes: 4 }).recognise(OTHER_BUS, possibleMatch)).toEqual([
      { kind: 'detection', text: 'Possibly 720, hold steady. Bus 401, not yours' },
    ]);
  });

  it('warns when live data puts the matched route several minutes away', () => {
    expect(openWatch({ minutes: 8 }).recognise(buildSighting())).toMatchObject([
      { text: 'Your bus 720 is here. Live data says 8 minutes. Check with the driver.' },
    ]);
  });

  it('does not cite a timetable as live data', () => {
    const driver = openWatch({ minutes: 8, freshness: 'scheduled' });
    expect(driver.recognise(buildSighting())).toMatchObject([{ text: 'Your bus 720 is here' }]);
  });

  it('does not cite stale data', () => {
    const driver = openWatch({ minutes: 8 });
    driver.wait(91);
    expect(driver.recognise(buildSighting())).toMatchObject([{ text: 'Your bus 720 is here' }]);
  });

  it('says that an arriving bus may be behind another', () => {
    expect(openWatch({ minutes: 1 }).recognise(OTHER_BUS)).toMatchObject([
      { text: 'Bus 401, not yours. 720 may be behind it.' },
    ]);
  });

  it('does not announce a repeat', () => {
    expect(openWatch({ minutes: 4 }).recognise({ ...OTHER_BUS, isRepeat: true })).toEqual([]);
  });

  it('announces a repeated sighting that confirms a new watch', () => {
    const repeat = buildSighting({ isRepeat: true });
    expect(openWatch({ minutes: 1 }).recognise(repeat)).toMatchObject([{ kind: 'match' }]);
  });
});
