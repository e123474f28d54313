import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { formatDate } from '../../utils/format';
import { DELETED_USER_ID } from '../../utils/reports';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';

import { IconLabel } from './IconLabel';
import { ReportAnswers } from './ReportAnswers';

function getAuthorName({ userId, displayName, isBlocked }, t) {
  if (isBlocked) return t('guidance.report.blockedAuthor');
  if (userId === DELETED_USER_ID) return t('guidance.report.deletedAuthor');
  return displayName || t('guidance.report.anonymous');
}

/** Returns the IconLabel props that say why a report does not count, or null if it counts. */
function getExclusionLabel({ status, isTooOld, isSuperseded }, t) {
  if (status === 'flagged')
    return { icon: 'flag-outline', tone: 'warning', label: t('guidance.report.flagged') };
  if (status === 'hidden')
    return { icon: 'eye-off-outline', tone: 'danger', label: t('guidance.report.hidden') };
  if (isSuperseded) return { icon: 'history', label: t('guidance.report.superseded') };
  if (isTooOld) return { icon: 'history', label: t('guidance.report.tooOld') };
  return null;
}

/**
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Report']} props.report
 * @param {string} [props.title] Defaults to the author's name.
 * @param {string} [props.icon]
 * @param {boolean} [props.hideStatus] Omits the line that says why the report does not count.
 * @param {() => void} [props.onOptionsPress] Adds an options button.
 * @param {import('react').ReactNode} [props.children] Shown at the end of the card.
 */
export function ReportCard({
  report,
  title,
  icon = 'account-outline',
  hideStatus = false,
  onOptionsPress,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const exclusionLabel = getExclusionLabel(report, t);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile round icon={icon} tone="brown" size={40} />
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title ?? getAuthorName(report, t)}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatDate(report.visitDate)} · {t(`guidance.meal.${report.mealType}`)}
          </AppText>
        </View>
        {onOptionsPress && (
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={t('guidance.report.actions')}
            onPress={onOptionsPress}
            style={styles.options}
          />
        )}
      </View>
      {exclusionLabel && !hideStatus && <IconLabel {...exclusionLabel} />}
      {report.comment ? <AppText style={styles.comment}>{report.comment}</AppText> : null}
      {report.items ? (
        <AppText variant="small" color="textMuted">
          {t('guidance.report.ordered', { items: report.items })}
        </AppText>
      ) : null}
      {report.isBlocked && (
        <AppText variant="small" color="textMuted">
          {t('guidance.report.blockedText')}
        </AppText>
      )}
      <ReportAnswers report={report} />
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    heading: { flex: 1 },
    // The author's language can differ from the app's.
    comment: { writingDirection: 'auto' },
    options: { marginEnd: -spacing.sm },
  });
