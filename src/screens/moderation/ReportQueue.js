import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { useModerateReport, useModerationQueue } from '../../hooks/moderation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { showErrorToast } from '../../utils/errors';
import { showToast } from '../../utils/toast';

import { QueueEntryCard } from './QueueEntryCard';
import { SuspensionDialog } from './SuspensionDialog';

/** @param {{status: 'flagged' | 'hidden'}} props */
export function ReportQueue({ status }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useModerationQueue({ status, q });
  const { mutateAsync, isPending, variables } = useModerateReport();
  const [suspensionEntry, setSuspensionEntry] = useState(null);

  const moderateReport = (reportId, action) =>
    mutateAsync({ reportId, action }).then(
      () => showToast({ message: t(`moderation.done.${action}`) }),
      (error) => showErrorToast(error, () => moderateReport(reportId, action)),
    );

  const emptyKey = q ? 'search' : status;
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item: entry }) => (
          <QueueEntryCard
            entry={entry}
            pendingAction={
              isPending && variables.reportId === entry.report.id ? variables.action : null
            }
            onAction={(action) => moderateReport(entry.report.id, action)}
            onSuspensionPress={() => setSuspensionEntry(entry)}
          />
        )}
        header={
          status === 'hidden' && (
            <SearchField
              hideLabel
              label={t('moderation.search')}
              placeholder={t('moderation.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={q ? 'magnify' : 'check-all'}
            title={t(`moderation.empty.${emptyKey}.title`)}
            message={t(`moderation.empty.${emptyKey}.message`)}
          />
        }
      />
      {suspensionEntry && (
        <SuspensionDialog entry={suspensionEntry} onClose={() => setSuspensionEntry(null)} />
      )}
    </>
  );
}
