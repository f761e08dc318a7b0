import { isolate, leftToRight } from '@/utils/bidi';

/** A creator's handle, or what they go by when they have none, ready to stand in a sentence. */
export function nameOf({ handle, displayName }: { handle: string; displayName: string }): string {
  return handle === '' ? isolate(displayName) : leftToRight(`@${handle}`);
}
