import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { HelpPicture } from './HelpPicture';
import { HELP_TOPICS } from './topics';

const STEPS = [1, 2, 3, 4] as const;

export default function HelpTopicScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const params = useLocalSearchParams<{ topic: string }>();
  const topic = HELP_TOPICS.find(({ name }) => name === params.topic)?.name;
  if (!topic) return <Redirect href="/help" />;
  return (
    <Screen narrow title={t(`help.${topic}.title`)} back="/help">
      <HelpPicture topic={topic} />
      <Card>
        {STEPS.map((step) => (
          <Row key={step} gap={space.md} style={styles.step}>
            <Text variant="total">{format.number(step)}</Text>
            <Text style={styles.words}>{t(`help.${topic}.${step}`)}</Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  words: { flex: 1, paddingTop: space.xs },
});
