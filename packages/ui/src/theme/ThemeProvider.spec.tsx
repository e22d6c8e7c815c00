import { renderHookAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ThemeProvider, useTheme } from './ThemeProvider';

async function getTheme({ appScale = 1, systemScale = 1, width = 390 }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: systemScale } });
  const { result } = await renderHookAsync(useTheme, {
    wrapper: ({ children }) => <ThemeProvider textScale={appScale}>{children}</ThemeProvider>,
  });
  return result.current;
}

it('uses the app’s text scale when it is the larger', async () => {
  expect((await getTheme({ appScale: 1.5, systemScale: 1.25 })).textScale).toBe(1.5);
});

it('uses the system’s text scale when it is the larger', async () => {
  expect((await getTheme({ appScale: 1.25, systemScale: 1.5 })).textScale).toBe(1.5);
});

it('limits the text scale to 200%', async () => {
  expect((await getTheme({ systemScale: 3.5 })).textScale).toBe(2);
});

it('keeps text at 100% when the system asks for less', async () => {
  expect((await getTheme({ systemScale: 0.8 })).textScale).toBe(1);
});

it('keeps rows side by side on a small phone at 100%', async () => {
  expect((await getTheme({ width: 320 })).isStacked).toBe(false);
});

it('stacks rows on a large phone at 200%', async () => {
  expect((await getTheme({ width: 440, appScale: 2 })).isStacked).toBe(true);
});
