import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueuedReportNotice } from '../../components/offline/QueuedReportNotice';

/** What qualifies the guidance below: a closure, an outdated copy, or a report that is not sent yet. */
export function VenueNotices({ query: { data: venue, dataUpdatedAt, error } }) {
  const { t } = useTranslation();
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
      <OfflineBanner updatedAt={dataUpdatedAt} hasRefreshFailed={Boolean(error)} />
      <QueuedReportNotice venueId={venue.id} />
    </>
  );
}
