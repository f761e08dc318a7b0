import type { NavigationState, PartialState } from '@react-navigation/native';
import {
  router,
  useNavigationContainerRef,
  usePathname,
  useSegments,
  type UnknownInputParams,
} from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, space, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { Destination } from './destinations';

const MOST_SHOWN = 99;

/** A tab keeps its month and filters in its parameters, which a link without them would clear. */
function paramsOf(
  tab: string,
  state?: NavigationState | PartialState<NavigationState>,
): UnknownInputParams | undefined {
  if (state?.type === 'tab') return { ...state.routes.find(({ name }) => name === tab)?.params };
  return state?.routes.map((route) => paramsOf(tab, route.state)).findLast(Boolean);
}

/** One destination: an icon over its name in the tab bar, an underlined name in the header. */
export function NavLink({ name, icon, activeIcon, badge = 0 }: Destination): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const active = usePathname() === `/${name}`;
  const amongTabs = useSegments()[0] === '(tabs)';
  const navigation = useNavigationContainerRef();
  const label = t(`nav.${name}`);
  const ink = active ? colors.primary : wide ? colors.text : colors.muted;

  function open(): void {
    const params = paramsOf(name, navigation.getRootState());
    const href = { pathname: `/${name}`, params } as const;
    if (amongTabs) return router.navigate(href);
    if (!params) return router.dismissTo(href);
    // In one step, a browser would forget the tab that lay underneath, and Back would skip it.
    const stopWaiting = navigation.addListener('state', () => {
      stopWaiting();
      setTimeout(() => router.navigate(href));
    });
    router.dismissAll();
  }

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={badge > 0 ? t('nav.unread', { label, count: badge }) : label}
      onPress={open}
      style={wide ? [styles.link, active && styles.underlined] : styles.tab}
    >
      {!wide && <Icon name={active ? activeIcon : icon} size={23} color={ink} />}
      <Text
        variant="strong"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!wide && styles.tabLabel}
      >
        {label}
      </Text>
      {badge > 0 && (
        <Badge size={18} style={wide ? styles.beside : styles.above}>
          {badge > MOST_SHOWN ? `${format.number(MOST_SHOWN)}+` : format.number(badge)}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  tabLabel: { fontSize: 11, lineHeight: 16 },
  link: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  underlined: { borderBottomColor: colors.primary },
  above: { position: 'absolute', top: 4, start: '54%' },
  beside: { alignSelf: 'center' },
});
