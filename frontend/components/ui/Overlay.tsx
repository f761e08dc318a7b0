import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, space, widths } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { directionProps } from '@/utils/bidi';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { RevealingScrollView } from './Reveal';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export type OverlayProps = {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** The content scrolls by itself. */
  fill?: boolean;
  children?: ReactNode;
};

const DISMISSAL_MS = 500;
let lastClosedAt = -Infinity;

/** iOS drops a modal that is presented while another is being dismissed, so one that follows another waits. */
function useItsTurn(): boolean {
  const [itsTurn, setItsTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(
      () => setItsTurn(true),
      Math.max(0, lastClosedAt + DISMISSAL_MS - performance.now()),
    );
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);
  return itsTurn;
}

/**
 * A bottom sheet on a phone and a dialog when wide. React Native's modal takes the focus, which Paper's dialog
 * leaves on the page behind it.
 */
export function Overlay({ title, onClose, footer, fill, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const visible = useItsTurn();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On an iPhone a modal is portrait only, unless told otherwise.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          {...directionProps}
          style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
        >
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.panel,
              wide ? styles.dialog : { paddingBottom: insets.bottom },
              fill && styles.tall,
            ]}
          >
            <Row style={styles.heading}>
              <Text variant="section" role="heading" aria-level={2} style={styles.grow}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} color={colors.muted} onPress={onClose} />
            </Row>
            {fill ? (
              <View style={[styles.content, styles.grow]}>{children}</View>
            ) : (
              <RevealingScrollView contentContainerStyle={styles.content}>{children}</RevealingScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: widths.dialog, borderRadius: radii.sheet, boxShadow: shadows.raised },
  tall: { height: 680 },
  heading: { paddingStart: space.lg, paddingEnd: space.sm, paddingTop: space.md },
  grow: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
});
