import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { PickedFile } from '@/services/files';

function picked(file: File): PickedFile {
  const { name, size, type, lastModified } = file;
  return { file, name, size, mimeType: type, lastModified, uri: '' };
}

/** Takes files that are dropped anywhere on the screen, and says whether some are being dragged over it. */
export function useDroppedFiles(onDrop: ((files: PickedFile[]) => void) | null): boolean {
  const focused = useIsFocused();
  const [dragging, setDragging] = useState(false);

  useEffect(() => {
    if (!focused) return;
    const listening = new AbortController();
    const follow = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser would leave the app to show the file.
      event.preventDefault();
      setDragging(event.type === 'dragover');
      if (event.type === 'drop') onDrop?.([...event.dataTransfer.files].map(picked));
    };
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, follow, { signal: listening.signal });
    }
    return () => listening.abort();
  }, [focused, onDrop]);

  return dragging && onDrop !== null;
}
