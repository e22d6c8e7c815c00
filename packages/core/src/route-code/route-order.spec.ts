import * as fc from 'fast-check';

import { buildRoute } from '../test-support/builders';
import { compareRouteCodes, sortRoutes } from './route-order';

describe('compareRouteCodes', () => {
  it('orders numbers by value and before letters', () => {
    const expected = ['2', '007', '10', '10A', '720', '1012-10', 'Bx9', 'BX12', 'C Line', '마포2'];
    expect([...expected].reverse().sort(compareRouteCodes)).toEqual(expected);
  });

  it('gives one order whatever the order of the input', () => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^[0-2aA -]{0,4}$/)), (codes) => {
        expect([...codes].reverse().sort(compareRouteCodes)).toEqual(codes.sort(compareRouteCodes));
      }),
      { seed: 1 },
    );
  });
});

describe('sortRoutes', () => {
  it('orders the routes of one code by destination', () => {
    const routes = ['Zoo', 'Airport'].map((destination) => buildRoute({ destination }));
    expect(sortRoutes(routes).map(({ destination }) => destination)).toEqual(['Airport', 'Zoo']);
  });

  it('leaves its input unchanged', () => {
    const routes = ['9', '1'].map((code) => buildRoute({ code }));
    sortRoutes(routes);
    expect(routes.map(({ code }) => code)).toEqual(['9', '1']);
  });
});
