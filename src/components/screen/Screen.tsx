import type { PropsWithChildren, ReactElement, Ref } from 'react';
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useBottomInset, useColumnPadding } from '../../hooks/useLayout';
import { SPACE } from '../../theme/metrics';
import { FAB_SIZE } from '../common/Fab';
import { type FrameProps, ScreenFrame } from './ScreenFrame';

/** Keeps the end of the scrolling content clear of the FAB and the home indicator. */
function useContentPadding({ footer, fab, contentWidth }: FrameProps): ViewStyle {
  const columnPadding = useColumnPadding(contentWidth);
  const bottomInset = useBottomInset();
  const fabClearance = fab ? FAB_SIZE + SPACE.lg : 0;
  return {
    ...columnPadding,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.lg + fabClearance + (footer ? 0 : bottomInset),
  };
}

interface ScreenProps extends FrameProps, PropsWithChildren {
  scrollRef?: Ref<ScrollView>;
  /** Set when the content has no controls, so that a keyboard can still focus and scroll it. */
  isTextOnly?: boolean;
}

export function Screen({ scrollRef, isTextOnly, children, ...frame }: ScreenProps): ReactElement {
  const contentPadding = useContentPadding(frame);
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={isTextOnly ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends FrameProps, PropsWithChildren {
  list: FlatListProps<Item>;
  listRef?: Ref<FlatList<Item>>;
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A screen whose content is one virtualised list. `children` are for its dialogs. */
export function ListScreen<Item>({
  list,
  listRef,
  children,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const contentPadding = useContentPadding(frame);
  return (
    <ScreenFrame {...frame}>
      <FlatList
        ref={listRef}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={4}
        // Android's default detaches a focused input in the list header when the data changes.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={styles.listFooter}
        {...list}
        contentContainerStyle={[contentPadding, list.contentContainerStyle]}
      />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md },
  separator: { height: SPACE.md },
  listHeader: { gap: SPACE.md, paddingBottom: SPACE.md },
  listFooter: { gap: SPACE.md, paddingTop: SPACE.md },
});
