import { createContext, useContext } from 'react';
import type { PaintColor } from './archery/face';

export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#111111',
  surface: '#222222',
  action: '#2266CC',
  onAction: '#FFFFFF',
  secondary: '#444444',
  border: '#555555',
  divider: '#333333',
  text: '#FFFFFF',
  muted: '#AAAAAA',
  link: '#6EA8FF',
  error: '#FF6666',
  success: '#4CD27A',
  warning: '#F9E11E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof darkColors;

/** For sunlight. */
const lightColors: ThemeColors = {
  background: '#F0F0F0',
  surface: '#FFFFFF',
  action: '#2266CC',
  onAction: '#FFFFFF',
  secondary: '#D9D9D9',
  border: '#8A8A8A',
  divider: '#DDDDDD',
  text: '#111111',
  muted: '#555555',
  link: '#1A55B0',
  error: '#B3261E',
  success: '#14692F',
  warning: '#7A5A00',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

/** A face's paints and the text color that is readable on each; the same in both schemes. */
export const PAINTS: Record<PaintColor, { fill: string; text: string }> = {
  gold: { fill: '#F9E11E', text: '#111111' },
  red: { fill: '#D92332', text: '#FFFFFF' },
  lightBlue: { fill: '#00A3D1', text: '#111111' },
  darkBlue: { fill: '#1B2A8F', text: '#FFFFFF' },
  black: { fill: '#000000', text: '#FFFFFF' },
  white: { fill: '#FFFFFF', text: '#111111' },
  tan: { fill: '#D9B382', text: '#111111' },
  brown: { fill: '#8B5A2B', text: '#FFFFFF' },
  gray: { fill: '#444444', text: '#FFFFFF' },
};

/** Marks drawn over a face or a photo; the same in both schemes. */
export const MARK_COLORS = {
  arrowMark: '#FF6600',
  arrowMarkEdge: '#FFFFFF',
  fittedRing: '#00E676',
  groupCenter: '#00E676',
  heat: '#5B12C9',
} as const;

/** The timer's traffic lights; the same in both schemes. */
export const TIMER_PAINTS = {
  waiting: PAINTS.gray,
  stop: PAINTS.red,
  shoot: { fill: '#14803C', text: '#FFFFFF' },
  warning: PAINTS.gold,
};

/** Share card backgrounds. `overPhoto` keeps text readable on any photo. */
export const CARD_GRADIENTS: Record<
  ColorScheme,
  { opaque: string[]; overPhoto: string[] }
> = {
  dark: {
    opaque: ['#1A4C99', '#0E1F3D', '#0A0A0A'],
    overPhoto: ['rgba(0, 0, 0, 0.56)', 'rgba(0, 0, 0, 0.66)'],
  },
  light: {
    opaque: ['#FFFFFF', '#EDF3FC', '#C6DAF7'],
    overPhoto: ['rgba(255, 255, 255, 0.6)', 'rgba(255, 255, 255, 0.7)'],
  },
};

export const RADII = { control: 8, chip: 6 } as const;
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: createStyles(darkColors),
    light: createStyles(lightColors),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
