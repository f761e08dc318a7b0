import type { Day } from '@agency/core/calendar/dates';
import type { ExportField } from '@agency/core/imports/vocabulary';

/** A deputy's membership, `key` for the upload key, or `null` for the owner. */
export type Sender = string | null;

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
  /** The author's name at the time; `null` for the upload key. */
  appliedBy: string | null;
  sentBy: Sender;
  undoneAt: string | null;
  /** JSON, an `UndoRecord`. Only the newest imports have one, until they are undone. */
  undo: string | null;
  /** JSON, an `ImportWork`, while the import is being applied or undone step by step. */
  work: string | null;
}

export interface ImportsTables {
  imports: ImportRow;
  /** Files that were previewed and are not applied yet, with a row for each period in them. */
  previewFiles: {
    agencyId: string;
    importId: string;
    position: number;
    name: string;
    sentBy: Sender;
    lastDay: Day;
    rowCount: number;
    /** JSON, a `SourceFigures`. */
    figures: string;
    createdAt: string;
  };
  /** A creator whom an import found missing, and whose row a leaver's may be. It goes once they are listed. */
  doubts: {
    agencyId: string;
    creatorId: string;
    importId: string;
    /** JSON, a `Doubt`; `null` once the owner has answered, so that the same file does not ask again. */
    doubt: string | null;
  };
  /** What the owner said a header means. `header` is its `wordKey`. */
  columnChoices: { agencyId: string; header: string; field: ExportField | null };
}
