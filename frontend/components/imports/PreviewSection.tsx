import type { ReactElement, ReactNode } from 'react';
import { Column, Row, Tag } from '@/components/ui';
import { space, type Tone } from '@/constants/theme';

type Props = { title: string; tone: Tone; children: ReactNode };

export function PreviewSection({ title, tone, children }: Props): ReactElement {
  return (
    <Column gap={space.xs}>
      <Row>
        <Tag label={title} tone={tone} />
      </Row>
      {children}
    </Column>
  );
}
