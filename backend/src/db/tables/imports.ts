import type { Day } from '@agency/core/calendar/dates';
import type { ExportField } from '@agency/core/imports/vocabulary';

export interface ImportRow {
  id: string;
  agencyId: string;
  /** Counts up within the agency. Readings carry it. */
  number: number;
  /** JSON: text. */
  fileNames: string;
  firstDay: Day;
  lastDay: Day;
  creators: number;
  added: number;
  appliedAt: string;
  /** The owner's name at the time; `null` for the upload key. */
  appliedBy: string | null;
  undoneAt: string | null;
  /** JSON, an `UndoRecord`. Only the latest import has one, until it is undone. */
  undo: string | null;
}

export interface ImportsTables {
  imports: ImportRow;
  /** Files that were previewed and await the owner's word. `reports` is JSON. */
  previewFiles: {
    agencyId: string;
    importId: string;
    position: number;
    name: string;
    reports: string;
    createdAt: string;
  };
  /** What the owner said a header means. `header` is its `wordKey`. */
  columnChoices: { agencyId: string; header: string; field: ExportField | null };
}
