import { firstBadFloor, MOST_TIERS, readTarget } from '@agency/core/targets/rules';
import { defaultTierFloors } from '@agency/core/tiers/ladder';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  NumberField,
  Row,
  Screen,
  Switch,
  Text,
  toast,
} from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { putCached } from '@/store/cache';
import { useTargetWording } from './wording';

const PRESETS = ['GB', 'BR'] as const;

export default function TierSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { agency, isOwner, canEdit } = useAgency();
  const { run, pending } = useAction('updateTargetSettings');
  const [draft, setDraft] = useState<string[]>();
  const [checked, setChecked] = useState(false);
  const guard = useLeaveGuard(draft !== undefined);
  if (!isOwner) return <Redirect href="/settings" />;

  const typedOut = (floors: number[]): string[] => floors.map((floor) => format.number(floor));
  const texts = draft ?? typedOut(agency.tierFloors);
  const read = texts.map((text) => readTarget(text, format.language));
  // An unreadable floor counts as 0, which breaks the ladder at its own row.
  const floors = read.map((typed) => ('target' in typed ? (typed.target ?? 0) : 0));
  const bad = firstBadFloor(floors);
  const errors = read.map((typed, index) => {
    if ('problem' in typed) return wording.problem(typed.problem);
    return index === bad ? t('targets.tiers.mustRise') : undefined;
  });

  async function update(body: { carryTargets?: boolean; tierFloors?: number[] }): Promise<void> {
    const outcome = await run({ body });
    if (!outcome.ok) return;
    putCached('getAgency', undefined, outcome.data);
    if (body.tierFloors) setDraft(undefined);
    toast(t('common.saved'));
  }

  function save(): void {
    setChecked(bad !== -1);
    if (bad === -1) void update({ tierFloors: floors });
    else toast(errors[bad] ?? t('form.invalid'), { tone: 'red' });
  }

  return (
    <Screen
      narrow
      title={t('targets.settings')}
      back="/targets"
      footer={
        draft && <Button label={t('common.save')} disabled={!canEdit} loading={pending} onPress={save} />
      }
    >
      <Card>
        <Switch
          label={t('targets.carry.label')}
          help={t('targets.carry.help')}
          value={agency.carryTargets}
          disabled={!canEdit || pending}
          onChange={(carryTargets) => update({ carryTargets })}
        />
      </Card>
      <Card title={t('targets.tiers.title')} icon="podium-outline">
        <Text muted>{t('targets.tiers.help')}</Text>
        <ChipRow>
          {PRESETS.map((country) => (
            <Chip
              key={country}
              label={t(`targets.tiers.${country}`)}
              selected={defaultTierFloors(country).join() === floors.join()}
              disabled={!canEdit}
              onPress={() => setDraft(typedOut(defaultTierFloors(country)))}
            />
          ))}
        </ChipRow>
        {texts.map((text, index) => {
          const tier = format.number(index + 1);
          return (
            <Row key={index}>
              <Text variant="strong" style={styles.tier}>
                {t('figures.tierNamed', { tier })}
              </Text>
              <View style={styles.floor}>
                <NumberField
                  hideLabel
                  label={t('figures.tierNamed', { tier })}
                  value={text}
                  editable={canEdit && index > 0}
                  error={checked ? errors[index] : undefined}
                  onChangeText={(typed) => setDraft(texts.map((each, at) => (at === index ? typed : each)))}
                />
              </View>
              <View style={styles.remove}>
                {index > 0 && (
                  <IconButton
                    icon="trash-outline"
                    label={t('targets.tiers.remove', { tier })}
                    disabled={!canEdit}
                    onPress={() => setDraft(texts.filter((_, at) => at !== index))}
                  />
                )}
              </View>
            </Row>
          );
        })}
        <Button
          variant="outlined"
          icon="add"
          label={t('targets.tiers.add')}
          disabled={!canEdit || texts.length >= MOST_TIERS}
          onPress={() => setDraft([...texts, ''])}
        />
      </Card>
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tier: { width: 92 },
  floor: { flex: 1 },
  remove: { width: TOUCH_TARGET },
});
