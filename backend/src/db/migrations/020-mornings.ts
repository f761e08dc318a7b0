import type { Migration } from '../schema';

export const up: Migration = async () => {};
