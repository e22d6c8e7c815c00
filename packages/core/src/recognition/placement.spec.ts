import {
  buildAgreeingViews,
  buildLine,
  DESTINATION,
  getReportedCodes,
  PLATE,
} from './test-support/views';
import type { TextLine } from './view';

const NUMBER = buildLine('720');
const HEADING = buildLine('Elm Road', { left: 130, top: 250, height: 30 });
const DISTANT_LAYOUT = { left: 340, top: 560, height: 18 };

function readLines(...lines: TextLine[]): string[] {
  return getReportedCodes(buildAgreeingViews(...lines));
}

describe('a number on a bus', () => {
  it('matches beside a destination', () => {
    expect(readLines(NUMBER, DESTINATION)).toEqual(['720']);
  });

  it('matches above a smaller destination', () => {
    const destination = buildLine('Central Station', { left: 90, top: 355, height: 26 });

    expect(readLines(NUMBER, destination)).toEqual(['720']);
  });

  it('matches without a destination at the height of a sign above a plate', () => {
    expect(readLines(NUMBER, PLATE)).toEqual(['720']);
  });

  it('matches under an advert when it has both a destination and a plate', () => {
    expect(readLines(HEADING, NUMBER, DESTINATION, PLATE)).toEqual(['720']);
  });

  it('matches on a windscreen card that is larger than the fleet number', () => {
    const card = buildLine('7', { left: 180, top: 660, height: 44 });

    expect(readLines(card, buildLine('3162', { left: 300, top: 750, height: 36 }))).toEqual(['7']);
  });

  it('matches alone when it is small and near the horizon', () => {
    expect(readLines(buildLine('720', DISTANT_LAYOUT))).toEqual(['720']);
  });

  it('reports both of two buses', () => {
    const lines = [
      buildLine('720 Central', { left: 30, top: 500, height: 30 }),
      buildLine('401 Airport', { left: 480, top: 505, height: 28, score: 0.9 }),
    ];

    expect(readLines(...lines)).toEqual(['720', '401']);
  });

  it('is reported once when the bus shows it twice', () => {
    const sideSign = buildLine('720 Central', { left: 520, top: 420, height: 24 });

    expect(readLines(NUMBER, DESTINATION, sideSign)).toEqual(['720']);
  });

  it("matches while the stop's sign lists the same code", () => {
    const list = ['720', '401'].map((code, row) =>
      buildLine(code, { left: 640, top: 100 + row * 24, height: 20 }),
    );

    expect(readLines(NUMBER, DESTINATION, ...list)).toEqual(['720']);
  });
});

describe("a number on the stop's own sign", () => {
  it('is ignored in a row of routes', () => {
    expect(readLines(buildLine('720 401 14'))).toEqual([]);
  });

  it('is ignored next to routes that were read without spaces', () => {
    expect(readLines(NUMBER, DESTINATION, buildLine('40114', { top: 360 }))).toEqual([]);
  });

  it('is ignored in two widely spaced rows with destinations', () => {
    const rows = [buildLine('720 Central'), buildLine('401 Airport', { top: 550 })];

    expect(readLines(...rows)).toEqual([]);
  });

  it('is ignored above a route whose code is a part of it', () => {
    expect(readLines(NUMBER, DESTINATION, buildLine('7', { top: 370 }))).toEqual([]);
  });

  it('is ignored next to a route that the feed does not list', () => {
    expect(readLines(NUMBER, DESTINATION, buildLine('N29', { top: 370 }))).toEqual([]);
  });

  it.each(['BUS STOP', 'Stop 10234', 'Parada', '버스정류장'])('is ignored near "%s"', (label) => {
    const line = buildLine(label, { top: 450, height: 24 });

    expect(readLines(NUMBER, DESTINATION, line)).toEqual([]);
  });

  it("is ignored as the only route under the stop's name", () => {
    expect(readLines(HEADING, NUMBER)).toEqual([]);
  });

  it("is doubtful with a destination under the stop's name", () => {
    expect(readLines(HEADING, NUMBER, DESTINATION)).toEqual(['possibly 720']);
  });

  it("is ignored directly above the stop's number", () => {
    expect(readLines(NUMBER, buildLine('19039', { top: 390, height: 36 }))).toEqual([]);
  });

  it.each(['5 min', '12:45', 'Due'])('is ignored on a departure board with "%s"', (time) => {
    const timeLine = buildLine(time, { left: 600, top: 310, height: 30 });

    expect(readLines(NUMBER, DESTINATION, timeLine)).toEqual([]);
  });

  it('is doubtful alone when a bus that near would show other text', () => {
    expect(readLines(buildLine('720', { top: 560 }))).toEqual(['possibly 720']);
  });

  it('is doubtful alone when it is well above the horizon', () => {
    expect(readLines(buildLine('720', { ...DISTANT_LAYOUT, top: 200 }))).toEqual(['possibly 720']);
  });
});

describe('other numbers', () => {
  it('ignores a fleet number beside a logo just above the plate', () => {
    const fleetNumber = buildLine('401', { left: 200, top: 660, height: 24 });
    const logo = buildLine('Citybus', { left: 260, top: 660, height: 24 });

    expect(readLines(fleetNumber, logo, PLATE)).toEqual([]);
  });

  it('ignores a duty number that is smaller than the fleet number', () => {
    const dutyNumber = buildLine('14', { left: 180, top: 680, height: 20 });

    expect(readLines(dutyNumber, buildLine('3162', { left: 300, top: 750, height: 36 }))).toEqual(
      [],
    );
  });

  it('doubts a lone number that could be a speed limit', () => {
    expect(readLines(buildLine('40', DISTANT_LAYOUT))).toEqual(['possibly 40']);
  });

  it('ignores a lone single character', () => {
    expect(readLines(buildLine('7', DISTANT_LAYOUT))).toEqual([]);
  });

  it('does not match a number inside the destination of another route', () => {
    const destination = buildLine('Highway 14 Mall', { left: 290, top: 310, height: 30 });

    expect(readLines(NUMBER, destination)).toEqual(['720', 'possibly 14']);
  });
});
