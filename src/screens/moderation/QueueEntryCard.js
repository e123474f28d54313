import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconLabel } from '../../components/venue/IconLabel';
import { ReportCard } from '../../components/venue/ReportCard';
import { useStyles } from '../../theme';
import { formatTimestamp } from '../../utils/format';
import { DELETED_USER_ID } from '../../utils/reports';

import { VenueLink } from './VenueLink';

/**
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['QueueEntry']} props.entry
 * @param {?('hide' | 'restore')} props.pendingAction
 * @param {(action: 'hide' | 'restore') => void} props.onAction
 * @param {() => void} props.onSuspensionPress
 */
export function QueueEntryCard({ entry, pendingAction, onAction, onSuspensionPress }) {
  const { report, venue, reasons, isAuthorSuspended, lastAction } = entry;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const buildAction = (action, buttonProps) => ({
    label: t(`moderation.action.${action}`),
    loading: pendingAction === action,
    disabled: Boolean(pendingAction),
    onPress: () => onAction(action),
    ...buttonProps,
  });
  const actions = [
    report.status === 'flagged' &&
      buildAction('hide', { variant: 'danger', icon: 'eye-off-outline' }),
    buildAction('restore', { icon: 'restore' }),
  ];

  return (
    <ReportCard report={report} hideStatus>
      <VenueLink venue={venue} />
      <View style={styles.labels}>
        {Object.entries(reasons)
          .filter(([, count]) => count > 0)
          .map(([reason, count]) => (
            <IconLabel
              key={reason}
              tinted
              icon="flag-outline"
              tone="warning"
              label={`${t(`moderation.reason.${reason}`)} · ${count}`}
            />
          ))}
        {isAuthorSuspended && (
          <IconLabel
            tinted
            icon="account-cancel-outline"
            tone="danger"
            label={t('moderation.authorSuspended')}
          />
        )}
      </View>
      {lastAction && (
        <AppText variant="caption" color="textMuted">
          {t(`moderation.lastAction.${lastAction.action}`, {
            name: lastAction.moderatorName ?? t('moderation.unnamedModerator'),
            timestamp: formatTimestamp(lastAction.createdAt),
          })}
        </AppText>
      )}
      <ButtonRow size="small" actions={actions.filter(Boolean)} />
      {report.userId !== DELETED_USER_ID && (
        <Button
          variant="text"
          size="small"
          label={isAuthorSuspended ? t('moderation.lift.action') : t('moderation.suspend.action')}
          onPress={onSuspensionPress}
          style={styles.suspension}
        />
      )}
    </ReportCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    suspension: { marginVertical: -spacing.sm },
  });
