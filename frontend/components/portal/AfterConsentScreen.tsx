import { useLocalSearchParams } from 'expo-router';
import * as WebBrowser from 'expo-web-browser';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Screen, Spinner } from '@/components/ui';
import type { Failure } from '@/services/failure';
import { goBack } from '@/utils/go-back';
import { finishConnection } from './finish-connection';

function leave(): void {
  goBack('/settings/figures');
}

/** Where the browser comes back to. In a pop-up it hands the answer to its opener, which closes it. */
export default function AfterConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, code } = useLocalSearchParams();
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    if (globalThis.opener && WebBrowser.maybeCompleteAuthSession().type === 'success') return;
    void finishConnection({ state, code }).then((failed) => (failed ? setFailure(failed) : leave()));
  }, [state, code]);

  return (
    <Screen title={t('portal.connect')} narrow>
      {failure ? (
        <>
          <FailureNotice error={failure} />
          <Button label={t('common.continue')} onPress={leave} />
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
