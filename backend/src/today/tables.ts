export type TodayTables = Record<never, never>;
