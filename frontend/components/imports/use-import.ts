import { fileLayout, type ImportPreview } from '@agency/core/imports/api';
import type { Layout } from '@agency/core/imports/columns';
import { LIMITS, MEGABYTE } from '@agency/core/contract/limits';
import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import type { Failure } from '@/services/failure';
import { pickFiles, type PickedFile } from '@/services/files';

interface ImportFlow {
  preview: ImportPreview | null;
  failure: Failure | null;
  /** The columns of the refused file, when choosing them might mend it. */
  refusedLayout: Layout | null;
  /** The columns that the owner is choosing. */
  mapping: Layout | null;
  setMapping(layout: Layout | null): void;
  reading: boolean;
  applying: boolean;
  choose(): Promise<void>;
  /** Reads the same files once more. */
  reread(): Promise<void>;
  apply(markLeft: string[]): Promise<void>;
  cancel(): void;
}

function layoutIn(failure: Failure | null): Layout | null {
  return fileLayout.safeParse(failure?.details).data ?? null;
}

/** Choosing files, previewing them, mapping their columns and applying them. */
export function useImport(onApplied: () => void): ImportFlow {
  const upload = useAction('previewImport', { quiet: true, refetch: false });
  const confirm = useAction('applyImport', { quiet: true });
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
    cancel();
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

  async function choose(): Promise<void> {
    const chosen = await pickFiles({ multiple: true });
    if (chosen.length > 0) await read(chosen);
  }

  async function apply(markLeft: string[]): Promise<void> {
    if (!preview) return;
    const outcome = await confirm.run({ params: { id: preview.id }, body: { markLeft } });
    if (outcome.ok) {
      cancel();
      onApplied();
    } else if (outcome.error.code === 'not_found') {
      // The server has let the preview go, so the owner is shown a fresh one.
      await read(files);
    } else setFailure(outcome.error);
  }

  return {
    preview,
    failure,
    refusedLayout: layoutIn(failure),
    mapping,
    setMapping,
    reading: upload.pending,
    applying: confirm.pending,
    choose,
    reread: () => read(files),
    apply,
    cancel,
  };
}
