import type { ActionItem, Morning } from '@agency/core/today/api';
import { router } from 'expo-router';
import { Fragment, useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, EmptyState, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { ActionRow } from './ActionRow';
import { useMessageText } from './use-message-text';

/** Rows move when one is marked, so the second tap of a double tap would land on something else. */
const DOUBLE_TAP_MS = 500;
const ROWS_IN_VIEW = 3;
const ROWS_IN_WIDE_VIEW = 5;

type Props = {
  morning: Morning;
  /** Shown after the rows that a phone has in view, so that it pushes none of them off the screen. */
  aside: ReactNode;
};

export function ActionList({ morning: { date, actions, more }, aside }: Props): ReactElement {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const messageText = useMessageText();
  const [moving, setMoving] = useState(false);
  useEffect(() => {
    const timer = moving ? setTimeout(() => setMoving(false), DOUBLE_TAP_MS) : undefined;
    return () => clearTimeout(timer);
  }, [moving]);

  // The first render draws only what a screen can show.
  const drawn = useDeferredValue(Infinity, twoColumns ? ROWS_IN_WIDE_VIEW : ROWS_IN_VIEW);
  const handled = actions.filter(({ status }) => status !== 'open').length;
  const seeCreators = { label: t('today.list.seeCreators'), onPress: () => router.navigate('/creators') };
  const rowOf = (item: ActionItem): ReactElement => (
    <ActionRow
      key={item.creatorId}
      item={item}
      today={date}
      messageText={messageText}
      onMove={() => setMoving(true)}
    />
  );
  return (
    <Column gap={space.sm}>
      <Row spread wrap>
        <Text variant="section" role="heading" aria-level={2}>
          {t('today.list.title')}
        </Text>
        {actions.length > 0 && (
          <Text muted>{t('today.list.handled', { number: handled, total: actions.length })}</Text>
        )}
      </Row>
      {actions.length === 0 && (
        <Card>
          <EmptyState
            icon="sunny-outline"
            title={t('today.list.empty')}
            help={t('today.list.emptyHelp')}
            action={seeCreators}
          />
        </Card>
      )}
      {[
        ...actions.slice(0, ROWS_IN_VIEW).map(rowOf),
        <Fragment key="aside">{drawn > ROWS_IN_VIEW && aside}</Fragment>,
        ...actions.slice(ROWS_IN_VIEW, drawn).map(rowOf),
      ]}
      {more > 0 && (
        <Row spread wrap>
          <Text muted>{t('today.list.more', { count: more })}</Text>
          <Button variant="outlined" compact {...seeCreators} />
        </Row>
      )}
      {moving && <View style={StyleSheet.absoluteFill} />}
    </Column>
  );
}
