import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/SkeletonList';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';

import { ReportOptions } from './ReportOptions';
import { VenueReportCard } from './VenueReportCard';

const RECENT_REPORT_LIMIT = 10;

/**
 * @param {object} props
 * @param {object} props.venue
 * @param {ReturnType<import('../../hooks/venues').useVenueReports>} props.query
 * @param {() => void} props.onSeeAll
 */
export function RecentReports({ venue, query: { data: reports, error, refetch }, onSeeAll }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [selection, setSelection] = useState(null);
  const recentReports = reports?.filter(({ isTooOld }) => !isTooOld).slice(0, RECENT_REPORT_LIMIT);

  const renderContent = () => {
    if (recentReports?.length > 0) {
      return recentReports.map((report) => (
        <VenueReportCard
          key={report.id}
          report={report}
          onOptionsPress={() => setSelection({ report, venueName: venue.name })}
        />
      ));
    }
    if (recentReports) {
      return (
        <Card padded={false}>
          <EmptyState
            icon="comment-text-outline"
            title={
              reports.length > 0 ? t('venue.reports.noRecentTitle') : t('venue.reports.emptyTitle')
            }
            message={venue.isClosed ? undefined : t('venue.reports.emptyMessage')}
          />
        </Card>
      );
    }
    if (!error) return <SkeletonList count={2} />;
    return (
      <Card padded={false}>
        <ErrorState message={getErrorMessage(error, t)} onRetry={refetch} />
      </Card>
    );
  };

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {t('venue.reports.recent')}
        </AppText>
        {reports?.length > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('venue.reports.seeAll')}
            onPress={onSeeAll}
            style={styles.seeAll}
          />
        )}
      </View>
      {renderContent()}
      <ReportOptions selection={selection} onChange={setSelection} />
    </>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: sizes.touchTarget,
      marginBottom: -spacing.sm,
    },
    title: { flexShrink: 1 },
    seeAll: { marginHorizontal: -spacing.sm },
  });
