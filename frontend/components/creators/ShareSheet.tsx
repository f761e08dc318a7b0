import type { Creator } from '@agency/core/roster/api';
import type { Language } from '@agency/core/text/languages';
import { reachedShare } from '@agency/core/pace/display';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Row, Select, Sheet, Spinner, Text } from '@/components/ui';
import { isLanguage, LANGUAGE_OPTIONS } from '@/constants/languages';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-session';
import { loadTranslator } from '@/services/i18n';
import { copyText, shareText } from '@/services/sharing';
import { isolate } from '@/utils/bidi';
import { formatFor } from '@/utils/format';
import { nameOf } from '@/components/pace/pace-look';

/** An agent's creators mostly share a language, so the last choice is offered again. */
const LANGUAGE_KEY = 'share-language';

async function progressMessage(creator: Creator, language: Language): Promise<string> {
  const t = await loadTranslator(language);
  const { number, percent, day } = formatFor(language);
  const kind = creator.pace === 'reached' ? 'reached' : creator.requiredDaily ? 'progress' : 'plain';
  return t(`creators.share.${kind}`, {
    name: nameOf(creator),
    diamonds: number(creator.diamonds),
    date: day(creator.figuresThrough),
    percent: percent(reachedShare(creator)),
    target: number(creator.target),
    daily: number(creator.requiredDaily),
  });
}

type Props = { creator: Creator; onClose: () => void };

export function ShareSheet({ creator, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useFormat().language);
  const online = useOnline();
  // The text is `null` when the language could not be downloaded.
  const [written, setWritten] = useState<{ language: Language; text: string | null }>();
  const message = written?.language === language ? written.text : undefined;

  useEffect(() => {
    void AsyncStorage.getItem(LANGUAGE_KEY).then((stored) =>
      setLanguage((current) => (isLanguage(stored) ? stored : current)),
    );
  }, []);
  useEffect(() => {
    let wanted = true;
    void progressMessage(creator, language)
      .catch(() => null)
      .then((text) => wanted && setWritten({ language, text }));
    return () => {
      wanted = false;
    };
  }, [creator, language, online]);

  const choose = (code: Language): void => {
    setLanguage(code);
    void AsyncStorage.setItem(LANGUAGE_KEY, code);
  };
  return (
    <Sheet
      title={t('creators.share.title')}
      onClose={onClose}
      footer={
        typeof message === 'string' && (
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
        onChange={choose}
      />
      {message === null ? (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('states.offlineHelp')} />
      ) : (
        <View style={styles.message}>
          {message === undefined ? <Spinner /> : <Text selectable>{isolate(message)}</Text>}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: space.md, borderRadius: radii.row, backgroundColor: colors.tint },
  action: { flex: 1 },
});
