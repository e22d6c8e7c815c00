import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';
import { createPressGuard, type PressGuard } from './press-guard';
import { MAX_TEXT_SCALE } from './typography';
import { useReduceMotion } from './useReduceMotion';

/** A row needs this much width, in points at 100% text, to hold its parts side by side. */
const MIN_ROW_WIDTH = 290;

export interface Theme {
  palette: Palette;
  isDark: boolean;
  textScale: number;
  screenWidth: number;
  /** True when text is so large for the screen that the parts of a row must stack. */
  isStacked: boolean;
  reduceMotion: boolean;
  acceptPress: PressGuard;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  /** The app's text size setting. The system's applies instead when it is larger. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ textScale: appTextScale = 1, children }: ThemeProviderProps) {
  const isDark = useColorScheme() === 'dark';
  const { fontScale, width } = useWindowDimensions();
  const reduceMotion = useReduceMotion();
  const [acceptPress] = useState(createPressGuard);
  const textScale = Math.min(MAX_TEXT_SCALE, Math.max(appTextScale, fontScale));
  const isStacked = width / textScale < MIN_ROW_WIDTH;

  const theme = useMemo(() => {
    const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
    return { palette, isDark, textScale, screenWidth: width, isStacked, reduceMotion, acceptPress };
  }, [isDark, textScale, width, isStacked, reduceMotion, acceptPress]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
