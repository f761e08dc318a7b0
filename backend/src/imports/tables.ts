export type ImportsTables = Record<never, never>;
