export type TargetsTables = Record<never, never>;
