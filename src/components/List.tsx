import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../theme';
import { ListSeparator } from './ListRow';

export interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  /** Scrolls with the items. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualized list that fills a Screen with `isScrollable={false}`. */
export function List<Item>({
  header,
  emptyState,
  ...listProps
}: ListProps<Item>): ReactElement {
  const isEmpty = !listProps.data?.length;
  return (
    <View style={styles.container}>
      <FlashList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, isEmpty && styles.emptyContent]}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : undefined
        }
        ListEmptyComponent={emptyState}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends under the Screen's padding, so that the scroll indicator is at the display's edge.
  container: { flex: 1, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  emptyContent: { flexGrow: 1 },
  header: { gap: 10, paddingBottom: 10 },
});
