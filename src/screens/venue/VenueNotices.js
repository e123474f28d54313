import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueuedReportNotice } from '../../components/offline/QueuedReportNotice';

/** What qualifies the guidance below: a closure, an outdated copy, or a report that is not sent yet. */
export function VenueNotices({ venueQuery, reportsQuery, onRetry }) {
  const { t } = useTranslation();
  const venue = venueQuery.data;
  const updatedAt = Math.min(
    venueQuery.dataUpdatedAt,
    reportsQuery.isRefetchError ? reportsQuery.dataUpdatedAt : Infinity,
  );
  const hasRefreshFailed = venueQuery.isError || reportsQuery.isRefetchError;
  return (
    <>
      {venue.isClosed && (
        <Banner
          tone="danger"
          icon="store-off-outline"
          title={t('venue.closed.title')}
          message={t('venue.closed.message')}
        />
      )}
      <OfflineBanner
        hideQueue
        updatedAt={updatedAt}
        hasRefreshFailed={hasRefreshFailed}
        onRetry={onRetry}
      />
      <QueuedReportNotice venueId={venue.id} />
    </>
  );
}
