import { targetsApi } from '@agency/core/targets/api';
import {
  firstRepeatedName,
  LEVEL_NAME_CHARACTERS,
  MOST_LEVELS,
  type Level,
} from '@agency/core/targets/levels';
import { readFormNumber, targetValue } from '@agency/core/targets/measures';
import { Redirect } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Loaded,
  Notice,
  NumberField,
  SaveButton,
  Screen,
  Text,
  TextField,
  toast,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { EditableRows } from './EditableRows';
import { getTargetSettings, updateTargetSettings } from './endpoints';
import { FieldRow } from './FieldRow';
import { useTargetWording } from './wording';

type TypedLevel = Record<keyof Level, string>;

const BLANK_LEVEL: TypedLevel = { name: '', days: '', hours: '' };

const levelFields = targetsApi.updateTargetSettings.body.pick({ levels: true });

function OwnersLevels(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { canEdit } = useAgency();
  const settings = useRead(getTargetSettings);
  const update = useWrite(updateTargetSettings, { quiet: true });
  const numberIn = (text: string): number | null => readFormNumber(text, format.locale);
  const stored = (settings.data?.levels ?? []).map(({ name, days, hours }): TypedLevel => {
    return { name, days: wording.typed(days), hours: wording.typed(hours) };
  });
  const form = useSavingForm({
    schema: levelFields,
    values: { levels: stored },
    toInput: (typed) => ({
      levels: typed.levels.map(({ name, days, hours }) => ({
        name,
        days: numberIn(days),
        hours: numberIn(hours),
      })),
    }),
    save: ({ edits }) => update.run({ body: edits }),
    onSaved: () => toast(t('common.saved')),
  });
  const { value: levels, onChange: setLevels, error: isRefused } = form.field('levels');
  const repeated = firstRepeatedName(levels.map(({ name }) => name));

  function errorIn(level: TypedLevel, index: number, part: keyof Level): string | undefined {
    if (part !== 'name') {
      return targetValue[part].safeParse(numberIn(level[part])).success
        ? undefined
        : wording.problem('unreadable', part);
    }
    if (level.name.trim() === '') return t('form.required');
    return index === repeated ? t('targets.levels.repeated') : undefined;
  }

  const titleAt = (index: number): string => t('targets.levels.named', { name: format.number(index + 1) });

  function fields(level: TypedLevel, index: number, change: (level: TypedLevel) => void): ReactElement {
    const field = (part: keyof Level, label: string): ComponentProps<typeof TextField> => ({
      label,
      'aria-label': `${titleAt(index)}: ${label}`,
      value: level[part],
      editable: canEdit,
      error: isRefused && errorIn(level, index, part),
      onChangeText: (text) => change({ ...level, [part]: text }),
    });
    return (
      <FieldRow>
        <TextField {...field('name', t('common.name'))} maxLength={LEVEL_NAME_CHARACTERS} />
        <NumberField {...field('days', t('targets.unit.days'))} />
        <NumberField {...field('hours', t('targets.unit.hours'))} />
      </FieldRow>
    );
  }

  const footer = form.dirty && (
    <>
      {isRefused && <Notice tone="red" message={t('targets.levels.check')} />}
      <SaveButton form={form} disabled={!canEdit} />
    </>
  );
  return (
    <Screen narrow title={t('targets.levels.title')} back="/settings/tiers" footer={footer}>
      <Loaded query={settings}>
        {() => (
          <Card>
            <Text muted>{t('targets.levels.help')}</Text>
            <EditableRows
              items={levels}
              onChange={setLevels}
              blank={BLANK_LEVEL}
              most={MOST_LEVELS}
              addLabel={t('targets.levels.add')}
              removeLabel={(index) => `${titleAt(index)}: ${t('common.remove')}`}
              fields={fields}
              rowStyle={styles.row}
            />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}

export default function LevelsScreen(): ReactElement {
  return useAgency().isOwner ? <OwnersLevels /> : <Redirect href="/settings" />;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end', gap: space.xs } });
