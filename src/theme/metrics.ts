export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = {
  field: 12,
  button: 14,
  card: 16,
  sheet: 20,
  dialog: 24,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
export const MOTION_DURATION_MS = 200;

export const TWO_COLUMN_MIN_WIDTH = 600;
export const CONTENT_MAX_WIDTH = { regular: 720, wide: 960 } as const;
export type ContentWidth = keyof typeof CONTENT_MAX_WIDTH;
