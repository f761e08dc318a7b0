import { LIMITS, MEGABYTE } from '@agency/core/contract/limits';
import {
  fileLayout,
  type ImportChoices,
  type ImportPreview,
  type ImportRecord,
} from '@agency/core/imports/api';
import type { Layout } from '@agency/core/imports/columns';
import { useState } from 'react';
import { useAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import type { Failure } from '@/services/failure';
import { pickFiles, type PickedFile } from '@/services/files';
import { applyImport, previewImport } from './endpoints';
import { useDroppedFiles } from './use-dropped-files';

export interface ImportEvents {
  onChosen?: () => void;
  onApplied: (record: ImportRecord) => void;
}

export interface ImportFlow {
  preview: ImportPreview | null;
  failure: Failure | null;
  /** The columns of the refused file, when choosing them might mend it. */
  refusedLayout: Layout | null;
  /** The columns that the owner is choosing. */
  mapping: Layout | null;
  setMapping(layout: Layout | null): void;
  /** A file is being dragged over the screen. */
  dragging: boolean;
  reading: boolean;
  applying: boolean;
  choose(): Promise<void>;
  /** Reads the same files once more. */
  reread(): Promise<void>;
  apply(choices: ImportChoices): Promise<void>;
  cancel(): void;
}

function layoutIn(failure: Failure | null): Layout | null {
  return fileLayout.safeParse(failure?.details).data ?? null;
}

/** Choosing or dropping files, previewing them, mapping their columns and applying them. */
export function useImport({ onChosen, onApplied }: ImportEvents): ImportFlow {
  const { canEdit } = useAgency();
  const upload = useWrite(previewImport, { quiet: true });
  const confirm = useWrite(applyImport, { quiet: true });
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [mapping, setMapping] = useState<Layout | null>(null);

  function cancel(): void {
    setPreview(null);
    setFailure(null);
    setMapping(null);
  }

  async function read(chosen: PickedFile[]): Promise<void> {
    if (chosen.length === 0) return;
    cancel();
    onChosen?.();
    setFiles(chosen);
    const oversized = chosen.find(({ size }) => (size ?? 0) > LIMITS.uploadBytes);
    if (oversized) {
      const details = { fileName: oversized.name, megabytes: LIMITS.uploadBytes / MEGABYTE };
      return setFailure({ code: 'too_large', status: 413, details });
    }
    const outcome = await upload.run({ files: chosen });
    if (outcome.ok) return setPreview(outcome.data);
    setFailure(outcome.error);
    if (outcome.error.code === 'unknown_columns') setMapping(layoutIn(outcome.error));
  }

  async function apply(choices: ImportChoices): Promise<void> {
    if (!preview) return;
    setFailure(null);
    const outcome = await confirm.run({ params: { id: preview.id }, body: choices });
    if (outcome.ok) {
      cancel();
      onApplied(outcome.data);
    } else if (outcome.error.code === 'not_found') {
      // The server has let the preview go, so the owner is shown a fresh one.
      await read(files);
    } else setFailure(outcome.error);
  }

  const dragging = useDroppedFiles(canEdit && !upload.pending && !confirm.pending ? read : null);
  return {
    preview,
    failure,
    refusedLayout: layoutIn(failure),
    mapping,
    setMapping,
    dragging,
    reading: upload.pending,
    applying: confirm.pending,
    choose: async () => read(await pickFiles({ multiple: true })),
    reread: () => read(files),
    apply,
    cancel,
  };
}
