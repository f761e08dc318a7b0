import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Properties, PropertyRow, ProgressBar, Row, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { leftToRight } from '@/utils/bidi';
import type { HelpTopic } from './topics';

const FILE_NAME = 'Creator data 2027_03_11 09_15 UTC+0.xlsx';
const INVITE_CODE = 'K7PM-4XRD';

/** Drawn with the app's own parts and invented figures, so it follows the language. */
export function HelpPicture({ topic }: { topic: HelpTopic }): ReactElement {
  const { t } = useTranslation();
  const { number, percent, day } = useFormat();
  const pictures: Record<HelpTopic, ReactElement> = {
    export: (
      <>
        <Text variant="strong">{leftToRight(FILE_NAME)}</Text>
        <Text muted>{t('imports.period', { from: day('2027-03-01'), through: day('2027-03-10') })}</Text>
        <Properties>
          <PropertyRow label={t('imports.before')} value={number(912_400)} />
          <PropertyRow label={t('imports.after')} value={number(1_020_750)} total />
        </Properties>
      </>
    ),
    targets: (
      <Properties>
        <PropertyRow label={t('targets.rule.last_result')} value={number(50_000)} />
        <PropertyRow label={t('targets.rule.raise')} value={percent(0.1)} />
        <PropertyRow label={t('figures.target')} value={number(55_000)} total />
      </Properties>
    ),
    pace: (
      <>
        <Row spread wrap>
          <Text variant="total">
            {t('figures.ofTarget', { diamonds: number(10_000), target: number(30_000) })}
          </Text>
          <Tag tone="green" label={t('pace.on_pace')} />
        </Row>
        <ProgressBar value={1 / 3} marker={1 / 3} tone="green" label={t('figures.reached')} />
        <Properties>
          <PropertyRow label={t('figures.projected')} value={number(30_000)} />
          <PropertyRow label={t('figures.requiredDaily')} value={number(952)} />
        </Properties>
      </>
    ),
    agents: <PropertyRow label={t('join.code')} value={leftToRight(INVITE_CODE)} total />,
    morning: (
      <>
        <Text variant="rowTitle">{t('help.creator')}</Text>
        <Row wrap>
          <Tag tone="red" label={t('pace.quiet', { count: 4 })} />
          <Tag tone="blue" label={t('today.reason.followUp')} />
        </Row>
      </>
    ),
  };
  return (
    <Card>
      <Text variant="eyebrow">{t('help.example')}</Text>
      {pictures[topic]}
    </Card>
  );
}
