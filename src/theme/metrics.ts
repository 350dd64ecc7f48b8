export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = {
  sheet: 28,
  card: 20,
  tile: 16,
  button: 14,
  field: 12,
  small: 8,
  round: 999,
} as const;

export const size = {
  /** The least that a finger needs. */
  touch: 44,
  control: 48,
  mainButton: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconTile: 40,
  hero: 72,
  line: 1,
  ring: 2,
  /** Content stops growing here on a tablet. */
  readableWidth: 640,
} as const;

export const motion = { quick: 150, calm: 250 } as const;
