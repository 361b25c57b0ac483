import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { RowSegment } from '../ui/Row';
import { Column } from '../ui/Stack';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '../ui/tokens';
import { LoadError, RowsSkeleton } from './LoadStates';
import { ScreenFrame } from './ScreenFrame';

const getItemId = (item) => item.id;

/**
 * A screen with a virtualised list of `items`, each with an `id`. `renderRow(item)` draws rows that share
 * a card, and `renderItem(item, index)` draws anything else. `header` scrolls with the list.
 * `source` is the result of `useSummaries`, and supplies paging and the loading and error states.
 * Further props go to `ScreenFrame`.
 */
export function ListScreen({
  items,
  source,
  renderRow,
  renderItem,
  header,
  empty,
  listFooter,
  listRef,
  ...frameProps
}) {
  const { width, height } = useWindowDimensions();
  const paddingHorizontal = GUTTER + Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);
  const hasFailed = source?.status === 'error';

  function renderEmpty(visibleHeight) {
    if (source?.status === 'loading') return <RowsSkeleton />;
    return hasFailed ? null : <Column style={!header && { minHeight: visibleHeight }}>{empty}</Column>;
  }

  function renderListItem({ item, index }) {
    if (renderItem) return renderItem(item, index);
    return (
      <RowSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </RowSegment>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      {({ paddingTop, paddingBottom }) => (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={getItemId}
          renderItem={renderListItem}
          onEndReached={source?.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingTop, paddingBottom, paddingHorizontal }}
          ListHeaderComponent={
            header ? <Column style={{ paddingBottom: SPACING.md }}>{header}</Column> : null
          }
          ListEmptyComponent={renderEmpty(height - paddingTop - paddingBottom)}
          ListFooterComponent={hasFailed ? <LoadError onRetry={source.retry} /> : listFooter}
        />
      )}
    </ScreenFrame>
  );
}
