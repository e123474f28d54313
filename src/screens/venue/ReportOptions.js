import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useUser } from '../../hooks/account';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { DELETED_USER_ID } from '../../utils/reports';

import { BlockDialog } from './BlockDialog';
import { DeleteReportDialog } from './DeleteReportDialog';
import { FlagSheet } from './FlagSheet';

const ACTION_COMPONENTS = { flag: FlagSheet, block: BlockDialog, delete: DeleteReportDialog };

/**
 * The options of the selected report, then the chosen action. The list holds the selection, because
 * a recycled row can show another report while this is open.
 * @param {object} props
 * @param {?{report: object, venueName: string, action?: 'flag' | 'block' | 'delete'}} props.selection
 * @param {(selection: ?object) => void} props.onChange
 */
export function ReportOptions({ selection, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const user = useUser();
  if (!selection) return null;

  const { report, venueName } = selection;
  const closeOptions = () => onChange(null);
  const Action = ACTION_COMPONENTS[selection.action];
  if (Action) return <Action report={report} onClose={closeOptions} />;

  const startAction = (action) => {
    closeOptions();
    requireSignIn(() => onChange({ ...selection, action }));
  };
  const editReport = () => {
    closeOptions();
    navigation.navigate('AddExperience', {
      venueId: report.venueId,
      venueName,
      reportId: report.id,
    });
  };

  const isOwnReport = report.userId === user?.id;
  const canBlockAuthor = !report.isBlocked && report.userId !== DELETED_USER_ID;
  return (
    <Sheet
      visible
      padded={false}
      title={isOwnReport ? t('venue.options.ownTitle') : t('venue.options.title')}
      onClose={closeOptions}
    >
      {isOwnReport ? (
        <>
          <ListRow icon="pencil-outline" title={t('venue.options.edit')} onPress={editReport} />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('venue.options.delete')}
            onPress={() => startAction('delete')}
          />
        </>
      ) : (
        <>
          <ListRow
            icon="flag-outline"
            title={t('venue.options.flag')}
            onPress={() => startAction('flag')}
          />
          {canBlockAuthor && (
            <ListRow
              icon="account-cancel-outline"
              title={t('venue.options.block')}
              onPress={() => startAction('block')}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
