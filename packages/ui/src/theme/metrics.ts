/** Steps of the 4 pt grid. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 12, button: 18, card: 24, mainCard: 32, pill: 999 } as const;

export const MIN_TARGET_SIZE = 56;
export const MAIN_BUTTON_HEIGHT = 64;

export const CARD_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.06)';
