import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatListProps } from 'react-native';
import { Column, ListScreen, Segmented } from '@/components/ui';

type Props<Item> = FlatListProps<Item> & { tab: 'queue' | 'managers'; header: ReactNode; footer: ReactNode };

/** Assign creators, around the list of one of its tabs. */
export function AssignList<Item>({ tab, header, ...list }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      {...list}
      narrow
      title={t('assign.title')}
      back="/team"
      header={
        <Column>
          <Segmented
            label={t('assign.title')}
            value={tab}
            onChange={(next) => router.setParams({ tab: next })}
            options={[
              { value: 'queue', label: t('figures.unassigned') },
              { value: 'managers', label: t('managers.title') },
            ]}
          />
          {header}
        </Column>
      }
    />
  );
}
