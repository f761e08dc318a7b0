export const MEGABYTE = 1024 * 1024;

/** Every stated limit. Past one, the answer is a refusal that names it. */
export const LIMITS = {
  creators: 10_000,
  recruits: 5_000,
  uploadBytes: 10 * MEGABYTE,
  unpackedBytes: 100 * MEGABYTE,
  jsonBytes: 2 * MEGABYTE,
  target: 1_000_000_000,
  /** One creator's diamonds in one month. It keeps every agency total an exact JavaScript integer. */
  diamonds: 10_000_000_000,
  messageCharacters: 2_000,
  seats: 30,
  passwordMinCharacters: 8,
  passwordBytes: 72,
} as const;

/** What may be stored before subscribing: `agencies` for each account, and the rest in each of them. */
export const UNPAID_LIMITS = {
  agencies: 5,
  /** An import that was undone still counts. */
  imports: 20,
  notes: 500,
  messages: 1_000,
  recruits: 500,
  targetChanges: 100_000,
  assignmentChanges: 100_000,
  activity: 20_000,
} as const;
