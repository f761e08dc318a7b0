import type { ComponentProps, ReactElement } from 'react';
import { Text } from '@/components/ui';

type Props = Omit<ComponentProps<typeof Text>, 'children' | 'style'> & { text: string };

/** The first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

/** What someone typed reads in its own direction, whatever the language of the app around it. */
export function WrittenText({ text, ...rest }: Props): ReactElement {
  return (
    <Text selectable {...rest} style={{ writingDirection: RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr' }}>
      {text}
    </Text>
  );
}
