import type { ReactElement } from 'react';
import ImportScreen from '@/components/imports/ImportScreen';
import { SampleNotice } from '@/components/portal/SampleNotice';
import { DifferencesNotice } from '@/components/team/DifferencesNotice';

export default function ImportRoute(): ReactElement {
  return (
    <ImportScreen
      notices={
        <>
          <SampleNotice />
          <DifferencesNotice />
        </>
      }
    />
  );
}
