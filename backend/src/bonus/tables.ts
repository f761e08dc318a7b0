export type BonusTables = Record<never, never>;
