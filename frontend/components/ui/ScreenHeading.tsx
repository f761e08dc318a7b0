import { useIsFocused } from '@react-navigation/native';
import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useSession } from '@/hooks/use-session';
import { goBack } from '@/utils/go-back';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type HeadingProps = {
  title: string;
  subtitle?: string;
  eyebrow?: string;
  /** Shows a back button, which leads here when there is no history. */
  back?: Href;
  actions?: ReactNode;
};

export function useDocumentTitle(title: string): void {
  const { t } = useTranslation();
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'web' && focused) document.title = `${title} · ${t('app.name')}`;
  }, [focused, t, title]);
}

export function ScreenHeading({ title, subtitle, eyebrow, back, actions }: HeadingProps): ReactElement {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const { user } = useSession();
  useDocumentTitle(title);
  const size = back ? (wide ? undefined : styles.pushedTitle) : wide ? styles.wideTitle : undefined;
  return (
    <Row style={styles.heading}>
      {back && (
        <View style={styles.back}>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={() => goBack(back)} />
        </View>
      )}
      <Row wrap spread style={styles.middle}>
        <View style={styles.words}>
          {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
          <Text variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} style={size}>
            {title}
          </Text>
          {subtitle ? <Text muted>{subtitle}</Text> : null}
        </View>
        {actions ? <Row wrap>{actions}</Row> : null}
      </Row>
      {!back && !wide && user && (
        <Touchable
          aria-label={t('nav.profile')}
          onPress={() => router.push('/profile')}
          style={styles.profile}
        >
          <Avatar name={user.displayName} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  back: { marginStart: -10 },
  middle: { flex: 1, minHeight: TOUCH_TARGET, alignContent: 'center' },
  words: { flexShrink: 1 },
  wideTitle: { fontSize: 48, lineHeight: 58 },
  pushedTitle: { fontSize: 24, lineHeight: 31 },
  profile: { padding: 2, borderRadius: TOUCH_TARGET / 2 },
});
