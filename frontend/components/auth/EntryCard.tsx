import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/ui/Logo';
import { Row, Text } from '@/components/ui';
import { useDocumentTitle } from '@/components/ui/ScreenHeading';
import { colors, radii, shadows, space, widths } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = { title: string; subtitle?: string; above?: ReactNode; below?: ReactNode; children?: ReactNode };

/** The frame of the screens that come before an agency: one centred card. */
export function EntryCard({ title, subtitle, above, below, children }: Props): ReactElement {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  useDocumentTitle(title);
  return (
    <View role="main" style={styles.page}>
      <View style={[styles.circle, styles.first]} />
      <View style={[styles.circle, styles.second]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.stage, { paddingBottom: space.lg + insets.bottom }]}
      >
        {above && <View style={[styles.column, styles.above]}>{above}</View>}
        <View style={[styles.column, styles.card, wide && styles.roomy]}>
          <View style={styles.heading}>
            <Logo size={52} />
            <Text variant="title" role="heading" aria-level={1} align="center" style={styles.title}>
              {title}
            </Text>
            {subtitle ? (
              <Text muted align="center">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
        {below && <View style={styles.column}>{below}</View>}
      </ScrollView>
    </View>
  );
}

export function OrRule(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={space.md}>
      <View style={styles.rule} />
      <Text variant="caption">{t('auth.or')}</Text>
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  circle: { position: 'absolute', width: 380, height: 380, borderRadius: 190, backgroundColor: colors.tint },
  first: { start: -170, top: 60 },
  second: { end: -190, bottom: 20 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.lg },
  column: { width: '100%', maxWidth: widths.signIn, gap: space.md },
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  above: { alignItems: 'flex-end', marginVertical: -space.md },
  roomy: { padding: 36 },
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  title: { fontSize: 26, lineHeight: 34, maxWidth: '100%' },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
