import type { ReactElement } from 'react';
import { CreatorsScreen } from '@/components/creators/CreatorsScreen';
import type { BulkSheetProps, BulkSheets } from '@/components/creators/SelectionBar';
import { ReportButton } from '@/components/reports/ReportButton';
import { BulkTargetsSheet } from '@/components/targets/BulkTargetsSheet';
import { useUndo } from '@/components/targets/use-undo';
import { AssignSheet } from '@/components/team/AssignSheet';

function Assign({ creators, onApplied, onClose }: BulkSheetProps): ReactElement {
  return <AssignSheet creators={creators} onAssigned={onApplied} onClose={onClose} />;
}

function Targets({ onApplied, ...sheet }: BulkSheetProps): ReactElement {
  const { announce } = useUndo();
  return (
    <BulkTargetsSheet
      {...sheet}
      onApplied={(batch) => {
        announce(batch);
        onApplied();
      }}
    />
  );
}

const SHEETS: BulkSheets = { Assign, Targets };

export default function CreatorsRoute(): ReactElement {
  return <CreatorsScreen ReportButton={ReportButton} sheets={SHEETS} />;
}
