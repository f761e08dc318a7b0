import type { Briefing } from '@agency/core/today/api';
import { unfinishedSteps } from '@agency/core/setup/steps';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSetup } from '@/components/setup/endpoints';
import { ListRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useRead } from '@/hooks/use-read';

type Props = { briefing: Briefing };

/** What the owner has still to do before every creator is tracked and looked after. */
export function NextSteps({ briefing }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { agency, canEdit } = useAgency();
  const { twoColumns } = useLayout();
  const setup = useRead(getSetup);
  const [step] = setup.data ? unfinishedSteps(agency, setup.data.finished) : [];
  const { withoutTarget } = briefing;
  const unassigned = agency.seatsUsed > 0 ? briefing.unassigned : 0;
  const rows = [
    step &&
      ({
        href: '/setup',
        icon: 'rocket-outline',
        title: t('setup.resume'),
        subtitle: t(`setup.${step}.title`),
      } as const),
    withoutTarget > 0 &&
      ({
        href: '/targets',
        icon: 'speedometer-outline',
        title: t('today.next.targets'),
        subtitle: t('today.next.withoutTarget', { count: withoutTarget }),
      } as const),
    unassigned > 0 &&
      ({
        href: '/assign',
        icon: 'person-add-outline',
        title: t('today.next.assign'),
        subtitle: t('today.next.withoutAgent', { count: unassigned }),
      } as const),
  ].filter((row) => !!row);
  if (!canEdit || rows.length === 0) return null;

  return (
    <View role="group" aria-label={t('today.next.title')} style={[styles.steps, twoColumns && styles.across]}>
      {rows.map(({ href, ...row }) => (
        <View key={href} style={twoColumns && styles.step}>
          <ListRow {...row} onPress={() => router.push(href)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.sm },
  across: { flexDirection: 'row' },
  step: { flex: 1 },
});
