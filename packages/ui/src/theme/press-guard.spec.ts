import { createPressGuard } from './press-guard';

function pressAt(timesMs: number[]): boolean[] {
  jest.useFakeTimers();
  const acceptPress = createPressGuard();
  return timesMs.map((timeMs) => {
    jest.setSystemTime(timeMs);
    return acceptPress();
  });
}

it('rejects the second tap of a double tap', () => {
  expect(pressAt([0, 399])).toEqual([true, false]);
});

it('accepts a press 400 ms after the last accepted one, whatever came between', () => {
  expect(pressAt([0, 300, 400])).toEqual([true, false, true]);
});

it('accepts a press after the clock has been set back', () => {
  expect(pressAt([60_000, 0])).toEqual([true, true]);
});
