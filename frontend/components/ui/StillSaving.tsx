import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, space, widths } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { Notice } from './Notice';

const SLOW_MS = 3_000;

function SlowNotice({ top }: { top: number }): ReactElement | null {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return null;
  return (
    <View style={[styles.place, { top }]}>
      <View style={styles.raised}>
        <Notice tone="amber" icon="time-outline" message={t('form.stillSaving')} />
      </View>
    </View>
  );
}

/** Floats over every screen and sheet while any write has gone unanswered for some seconds. */
export function StillSaving({ top }: { top: number }): ReactElement | null {
  return useAppSelector((state) => state.unsaved.writes > 0) ? <SlowNotice top={top} /> : null;
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  raised: { width: '100%', maxWidth: widths.dialog, borderRadius: radii.control, boxShadow: shadows.raised },
});
