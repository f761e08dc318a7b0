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
