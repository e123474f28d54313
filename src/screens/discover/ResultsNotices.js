import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../theme';

import { LocationBanner } from './LocationBanner';

/** The banners above the list: the age of cached results, and a problem with the location. */
export function ResultsNotices({ results }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { venues, updatedAt, error, isFetchNextPageError, refetch } = results;
  const hasRefreshFailed = Boolean(venues && error) && !isFetchNextPageError;
  return (
    <View>
      {venues && (
        <OfflineBanner
          updatedAt={updatedAt}
          hasRefreshFailed={hasRefreshFailed}
          style={styles.banner}
        />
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
  StyleSheet.create({ banner: { marginBottom: 10, paddingVertical: spacing.sm } });
