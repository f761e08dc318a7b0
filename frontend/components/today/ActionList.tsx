import type { Morning } from '@agency/core/today/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, EmptyState, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { ActionRow } from './ActionRow';

type Props = { morning: Morning };

export function ActionList({ morning: { actions, more } }: Props): ReactElement {
  const { t } = useTranslation();
  const handled = actions.filter(({ status }) => status !== 'open').length;
  const seeCreators = { label: t('today.list.seeCreators'), onPress: () => router.navigate('/creators') };
  return (
    <Column gap={space.md}>
      <Row spread wrap>
        <Text variant="section" role="heading" aria-level={2}>
          {t('today.list.title')}
        </Text>
        {actions.length > 0 && (
          <Text muted>{t('today.list.handled', { number: handled, total: actions.length })}</Text>
        )}
      </Row>
      {actions.length === 0 ? (
        <Card>
          <EmptyState
            icon="sunny-outline"
            title={t('today.list.empty')}
            help={t('today.list.emptyHelp')}
            action={seeCreators}
          />
        </Card>
      ) : (
        actions.map((item) => <ActionRow key={item.id} item={item} />)
      )}
      {more > 0 && (
        <Row spread wrap>
          <Text muted>{t('today.list.more', { number: more })}</Text>
          <Button variant="outlined" compact {...seeCreators} />
        </Row>
      )}
    </Column>
  );
}
