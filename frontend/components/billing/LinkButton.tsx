import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui';

type LinkButtonProps = { label: string; url: string };

/** React Native's `Linking` opens a new tab in a browser, where Expo's would replace the app. */
export function LinkButton({ label, url }: LinkButtonProps): ReactElement {
  return (
    <Button compact variant="text" icon="open-outline" label={label} onPress={() => Linking.openURL(url)} />
  );
}
