import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { LastUpdated } from '../../components/offline/LastUpdated';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../theme';

import { LocationBanner } from './LocationBanner';

const MAX_UNSTAMPED_AGE_MS = 60 * 60 * 1000;

/** The banners above the list: the age of cached results, and a problem with the location. */
export function ResultsNotices({ results }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { venues, updatedAt, error, isFetchNextPageError, refetch } = results;
  const hasRefreshFailed = Boolean(venues && error) && !isFetchNextPageError;
  const isOutdated = useCurrentMinute() - updatedAt > MAX_UNSTAMPED_AGE_MS;
  return (
    <View>
      {venues && (
        <OfflineBanner
          updatedAt={updatedAt}
          hasRefreshFailed={hasRefreshFailed}
          style={styles.banner}
        />
      )}
      {isOutdated && isOnline && !hasRefreshFailed && (
        <LastUpdated updatedAt={updatedAt} style={styles.stamp} />
      )}
      {hasRefreshFailed && isOnline && (
        <Button
          variant="outline"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          style={styles.banner}
          onPress={() => refetch()}
        />
      )}
      <LocationBanner style={styles.banner} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginBottom: 10, paddingVertical: spacing.sm },
    stamp: { marginBottom: spacing.sm },
  });
