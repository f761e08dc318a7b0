import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';

type LinkButtonProps = { label: string; url: string };

export function LinkButton({ label, url }: LinkButtonProps): ReactElement {
  return <Button compact variant="text" icon="open-outline" label={label} onPress={() => openURL(url)} />;
}
