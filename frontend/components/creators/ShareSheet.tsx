import type { Period } from '@agency/core/pace/display';
import type { Creator } from '@agency/core/roster/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProgressText } from '@/components/pace/use-progress-text';
import { Button, Notice, Row, Select, Sheet, Spinner, Text } from '@/components/ui';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { colors, radii, space } from '@/constants/theme';
import { copyText, shareText } from '@/services/sharing';
import { isolate } from '@/utils/bidi';

type Props = { creator: Creator; period: Period; onClose: () => void };

export function ShareSheet({ creator, period, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { textFor, language, setLanguage, state } = useProgressText();
  const message = textFor(creator, period);
  return (
    <Sheet
      title={t('creators.share.title')}
      onClose={onClose}
      footer={
        state === 'ready' && (
          <Row gap={space.sm}>
            <Button
              variant="outlined"
              icon="share-outline"
              label={t('common.share')}
              onPress={() => shareText(message)}
              style={styles.action}
            />
            <Button
              icon="copy-outline"
              label={t('common.copy')}
              onPress={() => copyText(message)}
              style={styles.action}
            />
          </Row>
        )
      }
    >
      <Select
        label={t('creators.share.language')}
        value={language}
        options={LANGUAGE_OPTIONS}
        onChange={setLanguage}
      />
      {state === 'unavailable' ? (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('states.offlineHelp')} />
      ) : (
        <View style={styles.message}>
          {state === 'loading' ? <Spinner /> : <Text selectable>{isolate(message)}</Text>}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: space.md, borderRadius: radii.row, backgroundColor: colors.tint },
  action: { flex: 1 },
});
