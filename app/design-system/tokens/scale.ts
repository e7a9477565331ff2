export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { word: 8, tile: 12, field: 16, card: 24, sheet: 36, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  control: 56,
  listRow: 72,
  capsule: 70,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  /** The widest that a sheet, dialog or centred message gets. */
  column: 480,
} as const;

export const opacity = { pressed: 0.8, disabled: 0.4 } as const;
