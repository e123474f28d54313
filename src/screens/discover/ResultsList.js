import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SkeletonList } from '../../components/SkeletonList';
import { VenueCard } from '../../components/venue/VenueCard';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useStyles } from '../../theme';

import { ResultsNotices } from './ResultsNotices';
import { ResultsPlaceholder } from './ResultsPlaceholder';

const getVenueKey = (venue) => venue.id;

/** @param {number} props.maxHeight Bounds the list inside the sheet, which keeps it virtualised. */
export function ResultsList({ origin, filters, results, maxHeight, onVenuePress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tabBarInset = useTabBarInset();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [origin, filters]);

  const renderVenue = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        <VenueCard venue={item} onPress={() => onVenuePress(item.id)} />
      </View>
    ),
    [onVenuePress, styles],
  );

  function loadNextPage() {
    if (results.hasNextPage && !results.isFetchingNextPage) results.fetchNextPage();
  }

  // Without venues the notices follow the message, whose buttons must stay in view.
  const hasVenues = results.venues?.length > 0;
  const notices = <ResultsNotices results={results} />;

  function renderFooter() {
    if (!hasVenues) return notices;
    if (results.isFetchingNextPage) return <SkeletonList count={1} />;
    if (!results.isFetchNextPageError) return null;
    return <Button variant="text" label={t('discover.list.loadMore')} onPress={loadNextPage} />;
  }

  return (
    <View style={[styles.container, { maxHeight }]}>
      <FlashList
        ref={listRef}
        data={results.venues}
        keyExtractor={getVenueKey}
        renderItem={renderVenue}
        renderScrollComponent={SheetScrollView}
        // Otherwise a nearer venue that a refresh inserts stays out of sight, above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
        ListHeaderComponent={hasVenues ? notices : null}
        ListEmptyComponent={
          <View style={styles.row}>
            <ResultsPlaceholder origin={origin} filters={filters} results={results} />
          </View>
        }
        ListFooterComponent={renderFooter()}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
    row: { paddingBottom: 10 },
  });
