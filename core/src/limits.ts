/** Every stated limit. Past one, the answer is a refusal that names it. */
export const LIMITS = {
  creators: 10_000,
  recruits: 5_000,
  uploadBytes: 10 * 1024 * 1024,
  unpackedBytes: 100 * 1024 * 1024,
  jsonBytes: 2 * 1024 * 1024,
  target: 1_000_000_000,
  /** One creator's diamonds in one month. It keeps every agency total an exact JavaScript integer. */
  diamonds: 10_000_000_000,
  messageCharacters: 2_000,
  seats: 30,
  passwordMinCharacters: 8,
  passwordBytes: 72,
} as const;
