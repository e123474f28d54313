import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Disclaimer } from '../../components/venue/Disclaimer';
import { useLiveVenueUpdates } from '../../hooks/useLiveVenueUpdates';
import { useVenue, useVenueReports } from '../../hooks/venues';

import { ReportOptions } from './ReportOptions';
import { VenueReportCard } from './VenueReportCard';

export function VenueReportsScreen({ route }) {
  const { venueId } = route.params;
  const { t } = useTranslation();
  const { data: venue } = useVenue(venueId);
  const query = useVenueReports(venueId);
  const [selection, setSelection] = useState(null);
  useLiveVenueUpdates(venue?.id);

  return (
    <Screen scroll={false} header={<ScreenHeader />} footer={<Disclaimer />}>
      <PagedList
        query={query}
        keyExtractor={(report) => report.id}
        renderItem={({ item: report }) => (
          <VenueReportCard
            report={report}
            onOptionsPress={() => setSelection({ report, venueName: venue?.name })}
          />
        )}
        header={
          <>
            <PageTitle overline={venue?.name} title={t('venue.reports.all')} />
            {query.data && (
              <OfflineBanner
                updatedAt={query.dataUpdatedAt}
                hasRefreshFailed={query.isRefetchError}
                onRetry={query.refetch}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="comment-text-outline"
            title={t('venue.reports.emptyTitle')}
            message={t('venue.reports.emptyMessage')}
          />
        }
      />
      <ReportOptions selection={selection} onChange={setSelection} />
    </Screen>
  );
}
