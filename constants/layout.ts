export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 8, outlinedCard: 12, listCard: 16, sheet: 20, pill: 999 } as const;

export const OUTLINE_WIDTH = 2;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 60;
export const FLOATING_BAR_HEIGHT = 64;
export const FLOATING_SHADOW = '0 6px 16px rgba(15, 23, 42, 0.14)';
