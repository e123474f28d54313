import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../theme';
import { getErrorMessage } from '../utils/errors';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/**
 * A virtualised list of an infinite query, with its loading, error and empty states.
 * @param {object} props Also takes the props of FlashList.
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult<object[]>} props.query
 * @param {import('react').ReactNode} [props.header]
 * @param {import('react').ReactNode} props.emptyState
 */
export function PagedList({ query, header, emptyState, renderItem, ...listProps }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;

  const refreshList = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const loadNextPage = () => {
    if (hasNextPage && !isFetching && !isFetchNextPageError) query.fetchNextPage();
  };

  const renderPlaceholder = () => {
    if (!error && !data) return <SkeletonList />;
    return (
      <View style={styles.placeholder}>
        {error ? (
          <ErrorState message={getErrorMessage(error, t)} onRetry={query.refetch} />
        ) : (
          emptyState
        )}
      </View>
    );
  };

  const renderFooter = () => {
    if (isFetchingNextPage) return <SkeletonList count={1} />;
    if (!error || !data?.length) return null;
    return (
      <Banner
        icon="refresh"
        title={t('common.retry')}
        message={getErrorMessage(error, t)}
        onPress={() => (isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
      />
    );
  };

  return (
    <FlashList
      data={data ?? []}
      renderItem={(info) => <View style={styles.item}>{renderItem(info)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.md }}
      {...listProps}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
    header: { gap: spacing.ms, paddingBottom: spacing.ms },
    placeholder: { paddingTop: 3 * spacing.xl },
    item: { paddingBottom: spacing.ms },
  });
