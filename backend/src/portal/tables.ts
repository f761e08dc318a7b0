export type PortalTables = Record<never, never>;
