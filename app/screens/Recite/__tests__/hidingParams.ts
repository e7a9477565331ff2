export const ALL_HIDDEN = { hiding: { mode: 'progressive', densityPct: 50, round: 5 } } as const;
export const BLANK_VIEW = { hiding: { mode: 'none', densityPct: 50, round: 1 } } as const;
