import { addDays, type Day } from '@agency/core/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, toast } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { ImportSteps } from './ImportSteps';
import { useImport } from './use-import';

export type OfferProps = {
  /** The last day whose figures are whole, if it is known. */
  finishedThrough?: Day;
};

export function UploadOffer({ finishedThrough }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const { today, figuresThrough } = useAgency().agency;
  const flow = useImport({ onApplied: () => toast(t('imports.applied')) });
  const yesterday = addDays(today, -1);
  const isMissing = (figuresThrough ?? '') < yesterday;

  return (
    <>
      {(isMissing || (finishedThrough ?? yesterday) < yesterday) && (
        <Row style={[styles.offer, flow.dragging && styles.dragging]}>
          <Icon name="cloud-upload-outline" color={colors.primary} />
          <Text style={styles.words}>
            {t(isMissing ? 'imports.yesterdayMissing' : 'imports.yesterdayPartial')}
          </Text>
          <Button label={t('imports.upload')} compact loading={flow.reading} onPress={flow.choose} />
        </Row>
      )}
      <ImportSteps flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingVertical: space.xs,
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.tint,
  },
  dragging: { backgroundColor: colors.tintMid },
  words: { flex: 1 },
});
