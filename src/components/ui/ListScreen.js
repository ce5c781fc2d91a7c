import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, View } from 'react-native';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { Banner } from './Banner';
import { CardListSkeleton } from './CardListSkeleton';
import { ErrorState } from './ErrorState';
import { layoutStyles } from './layoutStyles';
import { ListCardContext } from './ListCardContext';
import { ListSkeleton } from './ListSkeleton';
import { ScreenFrame } from './ScreenFrame';
import { StaleBanner } from './StaleBanner';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const getItemId = (item) => item.id;

function ListPlaceholder({ query, skeleton, empty }) {
  if (query.data === undefined && query.error) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return query.isPending ? skeleton : empty;
}

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: query.fetchNextPage }}
    />
  );
}

/**
 * renderItem receives FlashList's { item, index }. children are for overlays such as a Sheet.
 * Neighbouring rows share one card when isGrouped, which can be a function of the item.
 */
export function ListScreen({
  header,
  footer,
  query,
  items = [],
  renderItem,
  keyExtractor = getItemId,
  listHeader,
  listFooter,
  empty,
  isGrouped = true,
  skeleton = isGrouped ? <ListSkeleton rowCount={6} /> : <CardListSkeleton />,
  children,
}) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const isStale = Boolean(query.error) && query.data !== undefined && !query.isFetchNextPageError;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function isRowGrouped(index) {
    if (index < 0 || index >= items.length) return false;
    return typeof isGrouped === 'function' ? isGrouped(items[index]) : isGrouped;
  }

  function renderRow(info) {
    const { index } = info;
    const isInGroup = isRowGrouped(index);
    const continuesGroup = isInGroup && isRowGrouped(index - 1);
    const groupedStyle = [
      styles.groupedRow,
      !continuesGroup && styles.firstRow,
      !isRowGrouped(index + 1) && styles.lastRow,
    ];
    return (
      <View style={[styles.gutter, index > 0 && !continuesGroup && styles.separateRow]}>
        <View style={isInGroup && groupedStyle}>
          <ListCardContext value={isInGroup}>{renderItem(info)}</ListCardContext>
        </View>
      </View>
    );
  }

  return (
    <ScreenFrame header={header} footer={footer}>
      <View style={[layoutStyles.centredColumn, layoutStyles.fill]}>
        <FlashList
          data={items}
          renderItem={renderRow}
          keyExtractor={keyExtractor}
          getItemType={(_, index) => (isRowGrouped(index) ? 'grouped' : 'separate')}
          onEndReached={loadNextPage}
          onEndReachedThreshold={0.5}
          refreshControl={refreshControl}
          // A list with no control must still scroll from a keyboard.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // The default keeps the old first row in place, which hides a newly added one above it.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View
              style={[styles.listHeader, Boolean(listHeader || isStale) && styles.filledListHeader]}
            >
              {listHeader}
              {isStale ? <StaleBanner query={query} /> : null}
            </View>
          }
          ListEmptyComponent={
            <View style={styles.gutter}>
              <ListPlaceholder query={query} skeleton={skeleton} empty={empty} />
            </View>
          }
          ListFooterComponent={
            <View
              style={[
                styles.listFooter,
                { paddingBottom: spacing.sm + (footer ? 0 : bottomInset) },
              ]}
            >
              <NextPageStatus query={query} />
              {listFooter}
            </View>
          }
        />
      </View>
      {children}
    </ScreenFrame>
  );
}

const createStyles = (colors) => ({
  gutter: { paddingHorizontal: spacing.lg },
  listHeader: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  filledListHeader: { paddingBottom: spacing.md },
  listFooter: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  separateRow: { paddingTop: spacing.md },
  groupedRow: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
