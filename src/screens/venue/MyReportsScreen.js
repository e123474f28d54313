import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { IconLabel } from '../../components/venue/IconLabel';
import { ReportCard } from '../../components/venue/ReportCard';
import { useUser } from '../../hooks/account';
import { useMyReports } from '../../hooks/reports';
import { useStyles } from '../../theme';

import { ReportOptions } from './ReportOptions';

export function MyReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const user = useUser();
  const query = useMyReports();
  const [selection, setSelection] = useState(null);

  const renderReport = ({ item: report }) => (
    <ReportCard
      report={report}
      title={report.venueName}
      icon="storefront-outline"
      onOptionsPress={() => setSelection({ report, venueName: report.venueName })}
    >
      <View style={styles.footer}>
        <Button
          variant="text"
          size="small"
          label={t('venue.mine.openVenue')}
          onPress={() => navigation.navigate('VenueDetail', { venueId: report.venueId })}
          style={styles.venueButton}
        />
        {report.status === 'visible' && (
          <IconLabel icon="eye-outline" label={t('venue.mine.visible')} />
        )}
      </View>
    </ReportCard>
  );

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('venue.mine.title')} />}>
      {user ? (
        <PagedList
          query={query}
          keyExtractor={(report) => report.id}
          renderItem={renderReport}
          header={
            query.data && (
              <OfflineBanner
                updatedAt={query.dataUpdatedAt}
                hasRefreshFailed={query.isRefetchError}
                onRetry={query.refetch}
              />
            )
          }
          emptyState={
            <EmptyState
              icon="comment-text-outline"
              title={t('venue.mine.emptyTitle')}
              message={t('venue.mine.emptyMessage')}
              action={{
                label: t('venue.addExperience'),
                icon: 'plus',
                onPress: () => navigation.navigate('ChooseVenue'),
              }}
            />
          }
        />
      ) : (
        <EmptyState
          icon="account-outline"
          title={t('venue.mine.signedOutTitle')}
          action={{ label: t('venue.mine.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <ReportOptions selection={selection} onChange={setSelection} />
    </Screen>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginBottom: -spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    venueButton: { marginStart: -spacing.sm },
  });
