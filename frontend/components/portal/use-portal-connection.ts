import { AFTER_CONSENT_ROUTE } from '@agency/core/portal/api';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { failureText, type Failure } from '@/services/failure';
import { write } from '@/store/endpoints';
import { beginPortalConnection } from './endpoints';
import { finishConnection } from './finish-connection';

const WINDOW_NAME = 'portal-consent';

interface PortalConnection {
  /** Resolves to why it failed, in words, or to null. */
  connect(): Promise<string | null>;
  connecting: boolean;
}

async function authorize(): Promise<Failure | 'blocked' | null> {
  // A browser opens a window only straight after a tap, so it is opened empty and given its address later.
  const popup = Platform.OS === 'web' ? window.open('', WINDOW_NAME, 'width=500,height=650') : undefined;
  if (popup === null) return 'blocked';
  const returnUrl = Linking.createURL(AFTER_CONSENT_ROUTE);
  const begun = await write(beginPortalConnection, { body: { returnUrl } });
  const result =
    begun.ok &&
    (await WebBrowser.openAuthSessionAsync(begun.data.url, returnUrl, { windowName: WINDOW_NAME }).catch(
      () => null,
    ));
  popup?.close();
  if (!begun.ok) return begun.error;
  if (!result) return 'blocked';
  return result.type === 'success' ? finishConnection(Linking.parse(result.url).queryParams ?? {}) : null;
}

export function usePortalConnection(): PortalConnection {
  const { t } = useTranslation();
  const [connecting, setConnecting] = useState(false);

  async function connect(): Promise<string | null> {
    setConnecting(true);
    const failure = await authorize();
    setConnecting(false);
    return failure === 'blocked' ? t('portal.blocked') : failure && failureText(t, failure);
  }

  return { connect, connecting };
}
