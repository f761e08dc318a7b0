import type { Creator } from '@agency/core/roster/api';
import { shownPace, type Period } from '@agency/core/pace/display';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Tag, Touchable } from '@/components/ui';
import { radii } from '@/constants/theme';
import { PACE_LOOK } from './pace-look';
import { PaceExplanation } from './PaceExplanation';

type Props = { creator: Creator; period: Period; style?: StyleProp<ViewStyle> };

/** "At risk" for either kind of risk, and otherwise the pace. Pressing it opens the arithmetic. */
export function PaceBadge({ creator, period, style }: Props): ReactElement {
  const { t } = useTranslation();
  // A list can hand this badge another creator while its sheet is open.
  const [openFor, setOpenFor] = useState<string>();
  const shown = creator.atRisk ? 'at_risk' : shownPace(creator, period);
  const label = t(`pace.${shown}`);
  return (
    <>
      <Touchable
        accessibilityLabel={t('pace.why.open', { label })}
        onPress={() => setOpenFor(creator.id)}
        style={[styles.target, style]}
      >
        <Tag label={label} {...PACE_LOOK[shown]} />
      </Touchable>
      {openFor === creator.id && (
        <PaceExplanation creator={creator} period={period} onClose={() => setOpenFor(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, justifyContent: 'center', borderRadius: radii.tag },
});
