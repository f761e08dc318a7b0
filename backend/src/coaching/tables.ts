export type CoachingTables = Record<never, never>;
