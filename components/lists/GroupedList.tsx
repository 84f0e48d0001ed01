import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContentPadding, useRefreshControl } from '../layout/scrolling';
import { getUsableData, QueryFallback } from '../QueryFallback';
import { SectionTitle, type SectionTitleProps } from '../SectionTitle';
import { Spinner } from '../Spinner';
import { FLASH_LIST_PROPS } from './flash-list-props';
import { ListCell } from './ListCell';
import { RowFrame } from './RowGroup';
import { useNextPage, type PagedQueryResult } from './useNextPage';

/** How far beyond the screen rows are rendered, in points. */
const DRAW_DISTANCE = 250;

export interface ListSection<Item> extends Partial<SectionTitleProps> {
  items: Item[];
}

interface GroupedListProps<Item> {
  /** Drives the loading and error states, pull to refresh and, if it is infinite, paging. */
  query: PagedQueryResult;
  /** Empty sections are not shown. */
  sections: ListSection<Item>[];
  /** If it is memoized, a row renders again only when its own item changes. */
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  emptyMessage: ReactElement;
}

type Row<Item> = { key: string } & (
  | { type: 'title'; titleProps: SectionTitleProps; isFirst: boolean }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

function flattenSections<Item extends { id: string }>(sections: ListSection<Item>[]): Row<Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(({ items, title, ...titleProps }, sectionIndex): Row<Item>[] => {
      const itemRows = items.map((item, index): Row<Item> => ({
        type: 'item',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      }));
      if (!title) return itemRows;
      return [
        {
          type: 'title',
          key: title,
          titleProps: { title, ...titleProps },
          isFirst: sectionIndex === 0,
        },
        ...itemRows,
      ];
    });
}

const getRowKey = (row: Row<unknown>) => row.key;
const getRowType = (row: Row<unknown>) => row.type;

interface FramedItemProps {
  item: unknown;
  isFirst: boolean;
  isLast: boolean;
  renderItem(item: unknown): ReactElement;
}

const FramedItem = memo(function FramedItem({ item, renderItem, ...frameProps }: FramedItemProps) {
  return <RowFrame {...frameProps}>{renderItem(item)}</RowFrame>;
});

/** The virtualized list that fills a screen. */
export function GroupedList<Item extends { id: string }>({
  query,
  sections,
  renderItem,
  header,
  footer,
  emptyMessage,
}: GroupedListProps<Item>) {
  const hasData = getUsableData(query) !== undefined;
  const rows = useMemo(() => (hasData ? flattenSections(sections) : []), [hasData, sections]);
  const handleEndReached = useNextPage(query, rows.length);

  return (
    <FlashList
      {...FLASH_LIST_PROPS}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item: row }) =>
        row.type === 'title' ? (
          <View className={row.isFirst ? 'pb-3' : 'py-3'}>
            <SectionTitle {...row.titleProps} />
          </View>
        ) : (
          <FramedItem
            item={row.item}
            isFirst={row.isFirst}
            isLast={row.isLast}
            renderItem={renderItem}
          />
        )
      }
      CellRendererComponent={ListCell}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={hasData ? emptyMessage : <QueryFallback query={query} />}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {hasData && query.hasNextPage && query.isFetching ? (
            <Spinner label="Loading more" />
          ) : null}
          {hasData && footer}
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      drawDistance={DRAW_DISTANCE}
      refreshControl={useRefreshControl(query)}
      contentContainerStyle={useContentPadding()}
    />
  );
}
