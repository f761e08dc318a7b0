import type { Recruit } from '@agency/core/recruits/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Handle, Row, Text, Touchable } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { isolate } from '@/utils/bidi';
import { EligibilityTag } from './EligibilityCard';

const PAGE = 25;

type Props = { recruits: Recruit[] };

export function RecruitCards({ recruits }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const [shown, setShown] = useState(PAGE);
  return (
    <Column gap={space.sm}>
      {recruits.slice(0, shown).map(({ id, name, handle, followers, agentName, eligibility }) => (
        <Touchable key={id} role="link" style={styles.card} onPress={() => router.push(`/recruit/${id}`)}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Handle handle={handle} variant="caption" muted numberOfLines={1} />
          <Text variant="caption">{t('recruits.followerCount', { count: followers })}</Text>
          {isOwner && (
            <Text variant="caption" muted numberOfLines={1}>
              {t('recruits.with', { name: isolate(agentName) })}
            </Text>
          )}
          {eligibility && (
            <Row>
              <EligibilityTag eligible={eligibility.eligible} />
            </Row>
          )}
        </Touchable>
      ))}
      {recruits.length > shown && (
        <Button label={t('common.showMore')} variant="text" compact onPress={() => setShown(shown + PAGE)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
