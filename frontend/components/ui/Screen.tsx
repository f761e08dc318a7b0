import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useState, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import type { RefreshControlProps } from 'react-native';
import {
  FlatList,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, widths } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { invalidate } from '@/store/cached';
import { RevealingScrollView } from './Reveal';
import { ScreenHeading, type HeadingProps } from './ScreenHeading';

type FrameProps = HeadingProps & { footer?: ReactNode; narrow?: boolean };

interface Frame {
  column: ViewStyle;
  content: StyleProp<ViewStyle>;
  bottomInset: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

function useFrame({ narrow, footer }: Pick<FrameProps, 'narrow' | 'footer'>): Frame {
  const { wide, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined && !wide;
  const [refreshing, setRefreshing] = useState(false);
  const bottomInset = aboveTabs ? 0 : insets.bottom;
  const column = {
    width: '100%',
    alignSelf: 'center',
    maxWidth: (narrow ? widths.narrow : widths.content) + 2 * gutter,
    paddingHorizontal: gutter,
  } as const;

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await invalidate('call');
    setRefreshing(false);
  }

  return {
    column,
    content: [
      column,
      { paddingTop: wide ? space.xl : space.md, paddingBottom: space.xl + (footer ? 0 : bottomInset) },
    ],
    bottomInset,
    refreshControl:
      Platform.OS === 'web' ? undefined : (
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
        />
      ),
  };
}

function Page({
  frame,
  footer,
  children,
}: {
  frame: Frame;
  footer: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="main" style={styles.page}>
      {children}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + frame.bottomInset }]}>
          <View style={[frame.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

export function Screen({
  footer,
  narrow,
  fill,
  children,
  ...heading
}: FrameProps & { fill?: boolean; children?: ReactNode }): ReactElement {
  const frame = useFrame({ narrow, footer });
  return (
    <Page frame={frame} footer={footer}>
      {fill ? (
        <View
          style={[frame.content, styles.filled, { paddingBottom: footer ? 0 : space.sm + frame.bottomInset }]}
        >
          <ScreenHeading {...heading} />
          {children}
        </View>
      ) : (
        <RevealingScrollView
          refreshControl={frame.refreshControl}
          contentContainerStyle={[frame.content, styles.spaced]}
        >
          <ScreenHeading {...heading} />
          {children}
        </RevealingScrollView>
      )}
    </Page>
  );
}

type ListProps<Item> = FrameProps &
  FlatListProps<Item> & {
    header?: ReactNode;
    /** With the gap below the row. */
    rowHeight?: number;
    ref?: Ref<FlatList<Item>>;
  };

/** The heading scrolls away with the rows, so there is one scroll view. */
export function ListScreen<Item>({
  title,
  subtitle,
  eyebrow,
  back,
  actions,
  footer,
  narrow,
  header,
  rowHeight,
  contentContainerStyle,
  ...list
}: ListProps<Item>): ReactElement {
  const frame = useFrame({ narrow, footer });
  const [rowsStart, setRowsStart] = useState(0);
  return (
    <Page frame={frame} footer={footer}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        refreshControl={frame.refreshControl}
        getItemLayout={
          rowHeight === undefined
            ? undefined
            : (_, index) => ({ index, length: rowHeight, offset: rowsStart + index * rowHeight })
        }
        {...list}
        contentContainerStyle={[frame.content, contentContainerStyle]}
        ListHeaderComponent={
          <View onLayout={(event) => setRowsStart(event.nativeEvent.layout.height)} style={styles.listHeader}>
            <ScreenHeading
              title={title}
              subtitle={subtitle}
              eyebrow={eyebrow}
              back={back}
              actions={actions}
            />
            {header}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  spaced: { gap: space.lg },
  filled: { flex: 1, gap: space.md },
  listHeader: { gap: space.md, paddingBottom: space.md },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm },
});
