import { targetsApi } from '@agency/core/targets/api';
import { LARGEST_TARGET, readTarget, type TypedTarget } from '@agency/core/targets/measures';
import { firstBadFloor, MOST_TIERS } from '@agency/core/targets/tier-floors';
import { defaultTierFloors } from '@agency/core/tiers/ladder';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  ChipRow,
  ListRow,
  Notice,
  NumberField,
  Row,
  SaveButton,
  Screen,
  Text,
  toast,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { EditableRows } from './EditableRows';
import { updateTargetSettings } from './endpoints';
import { NewMonthCard } from './NewMonthCard';
import { useTargetWording } from './wording';

const PRESETS = ['GB', 'BR'] as const;

const tierFields = targetsApi.updateTargetSettings.body.pick({ tierFloors: true });

export default function TierSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { agency, isOwner, canEdit } = useAgency();
  const update = useWrite(updateTargetSettings, { quiet: true });
  const stored = agency.tierFloors.map(wording.typed);
  const read = (texts: string[]): TypedTarget[] =>
    texts.map((text, index) => readTarget(text, format.locale, LARGEST_TARGET.diamonds, stored[index]));
  // An unreadable floor counts as 0, which breaks the ladder at its own row.
  const floorsIn = (texts: string[]): number[] =>
    read(texts).map((typed) => ('target' in typed && typed.target) || 0);
  const form = useSavingForm({
    schema: tierFields,
    values: { tierFloors: stored },
    toInput: (typed) => ({ tierFloors: floorsIn(typed.tierFloors) }),
    save: ({ edits }) => update.run({ body: edits }),
    onSaved: () => toast(t('common.saved')),
  });
  if (!isOwner) return <Redirect href="/settings" />;

  const { value: texts, onChange: setTexts, error: isRefused } = form.field('tierFloors');
  const floors = floorsIn(texts);
  const bad = firstBadFloor(floors);
  const errors = read(isRefused ? texts : []).map((typed, index) => {
    if ('problem' in typed) return wording.problem(typed.problem);
    return index === bad ? t('targets.tiers.mustRise') : undefined;
  });
  const tierAt = (index: number): string => t('figures.tierNamed', { tier: format.number(index + 1) });

  const footer = form.dirty && (
    <>
      {errors[bad] && <Notice tone="red" title={tierAt(bad)} message={errors[bad]} />}
      <SaveButton form={form} disabled={!canEdit} />
    </>
  );
  return (
    <Screen narrow title={t('targets.settings')} back="/targets" footer={footer}>
      <NewMonthCard />
      <ListRow
        icon="time-outline"
        title={t('targets.levels.title')}
        subtitle={t('targets.daysAndHours')}
        onPress={() => router.push('/settings/levels')}
      />
      <Card title={t('targets.tiers.title')} icon="podium-outline">
        <Text muted>{t('targets.tiers.help')}</Text>
        <ChipRow>
          {PRESETS.map((country) => (
            <Chip
              key={country}
              label={t(`targets.tiers.${country}`)}
              selected={defaultTierFloors(country).join() === floors.join()}
              disabled={!canEdit}
              onPress={() => setTexts(defaultTierFloors(country).map(wording.typed))}
            />
          ))}
        </ChipRow>
        <EditableRows
          items={texts}
          onChange={setTexts}
          blank=""
          most={MOST_TIERS}
          addLabel={t('targets.tiers.add')}
          removeLabel={(index) =>
            index > 0 ? t('targets.tiers.remove', { tier: format.number(index + 1) }) : null
          }
          fields={(text, index, change) => (
            <Row>
              <Text variant="strong" style={styles.tier}>
                {tierAt(index)}
              </Text>
              <View style={styles.floor}>
                <NumberField
                  hideLabel
                  label={tierAt(index)}
                  value={text}
                  editable={canEdit && index > 0}
                  error={errors[index]}
                  onChangeText={change}
                />
              </View>
            </Row>
          )}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tier: { width: 92 },
  floor: { flex: 1 },
});
