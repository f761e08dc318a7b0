import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Screen } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { HELP_TOPICS } from './topics';

export default function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const agency = useOptionalAgency()?.agency;
  const topics = HELP_TOPICS.filter(
    ({ name, forAgents }) => forAgents || agency?.role !== 'agent' || (name === 'export' && agency.deputy),
  );
  return (
    <Screen narrow title={t('help.title')} back="/profile">
      <Column>
        {topics.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`help.${name}.title`)}
            onPress={() => router.push(`/help/${name}`)}
          />
        ))}
      </Column>
    </Screen>
  );
}
