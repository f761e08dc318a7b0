export type RecruitsTables = Record<never, never>;
