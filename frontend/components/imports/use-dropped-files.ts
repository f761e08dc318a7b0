import type { PickedFile } from '@/services/files';

/** Nothing is dropped on a phone's screen. */
export function useDroppedFiles(_onDrop: ((files: PickedFile[]) => void) | null): boolean {
  return false;
}
