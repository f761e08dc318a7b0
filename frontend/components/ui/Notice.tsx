import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { failureText, type Failure } from '@/services/failure';
import { Button, type Offer } from './Button';
import { Icon, type IconName } from './Icon';
import { Revealed } from './Reveal';
import { Text } from './Text';

type Props = { message: string; title?: string; tone?: Tone; icon?: IconName; action?: Offer };

const ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle-outline',
  amber: 'warning-outline',
  green: 'checkmark-circle-outline',
};

function Message({
  message,
  title,
  tone = 'violet',
  icon,
  action,
  style,
}: Props & { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor: tones[tone].fill }, style]}
    >
      <View style={styles.message}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} color={tones[tone].text} />
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text tone={tone}>{message}</Text>
        </View>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

export function Notice(props: Props): ReactElement {
  return <Message {...props} style={styles.notice} />;
}

/** Paper's banner is always an alert, and its margins are not mirrored in a browser. */
export function Banner(props: Props): ReactElement {
  const { gutter } = useLayout();
  return <Message {...props} style={{ paddingHorizontal: gutter }} />;
}

export function FailureNotice({
  error,
  action,
}: {
  error: Failure | null | undefined;
  action?: Offer;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Revealed>
      <Notice tone="red" message={failureText(t, error)} action={action} />
    </Revealed>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  notice: { paddingHorizontal: space.md, paddingVertical: 2, borderRadius: radii.control },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
