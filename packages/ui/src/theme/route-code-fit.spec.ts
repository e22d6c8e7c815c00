import { fitRouteCodeSize, fitRouteSign, ROUTE_CODE_LINE_HEIGHT } from './route-code-fit';

describe('fitRouteCodeSize', () => {
  it('gives a short code the maximum size', () => {
    expect(fitRouteCodeSize('720', 312, 128)).toBe(128);
  });

  it('shrinks a code that would not fit', () => {
    expect(fitRouteCodeSize('M15-SBS', 312, 128)).toBeLessThan(70);
  });

  it('allows more than an em for each Hangul syllable', () => {
    expect(fitRouteCodeSize('마포', 200, 128)).toBeLessThan(100);
  });

  it('sizes a code of several words by the longer of two lines', () => {
    expect(fitRouteCodeSize('First Hill Streetcar', 312, 128)).toBe(
      fitRouteCodeSize('Streetcar', 312, 128),
    );
  });

  it('never goes below the size of a badge', () => {
    expect(fitRouteCodeSize('W'.repeat(40), 312, 128)).toBe(26);
  });
});

describe('fitRouteSign', () => {
  it('turns a three-digit code sideways on a tall screen', () => {
    expect(fitRouteSign('720', 390, 630)).toEqual({ fontSize: 300, isSideways: true });
  });

  it('keeps a single digit upright', () => {
    expect(fitRouteSign('8', 390, 630).isSideways).toBe(false);
  });

  it('keeps a code upright when turning it gains little', () => {
    expect(fitRouteSign('720', 390, 420).isSideways).toBe(false);
  });

  it('leaves room for both lines of a code of two words', () => {
    const { fontSize } = fitRouteSign('C 1', 390, 630);

    expect(2 * fontSize * ROUTE_CODE_LINE_HEIGHT).toBeLessThanOrEqual(630);
  });
});
