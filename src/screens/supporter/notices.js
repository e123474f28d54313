import { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../utils/errors';
import { formatDate } from '../../utils/format';
import { hasLapsedSubscription, hasSupporterStatus } from '../../utils/supporter';

const APPEARANCES = {
  cancelled: { icon: 'information-outline', tone: 'brown' },
  nothingToRestore: { icon: 'information-outline', tone: 'brown' },
  expired: { icon: 'calendar-remove-outline', tone: 'brown' },
  lapsed: { icon: 'calendar-remove-outline', tone: 'brown' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  unverified: { icon: 'clock-alert-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

function buildNotice(name, t, values) {
  return {
    ...APPEARANCES[name],
    title: t(`supporter.notice.${name}.title`, values),
    message: t(`supporter.notice.${name}.message`),
  };
}

function describeFailure(error, t) {
  if (!(error instanceof ApiError)) return buildNotice('failed', t);
  // The store has taken the payment, and only the server's confirmation is missing.
  if (error.kind !== 'refused') return buildNotice('unverified', t);
  const message = getErrorMessage(error, t);
  return { ...APPEARANCES.failed, title: t('supporter.refusedTitle'), message };
}

/** Returns the Banner props for the state of the subscription and its last transaction, or null. */
export function selectNotice({ user, transaction, isPurchasePending }, t) {
  if (hasSupporterStatus(user)) return null;
  if (transaction.error) return describeFailure(transaction.error, t);
  if (isPurchasePending) return buildNotice('pending', t);
  if (transaction.data in APPEARANCES) return buildNotice(transaction.data, t);
  if (hasLapsedSubscription(user)) {
    return buildNotice('lapsed', t, { date: formatDate(user.supporterUntil) });
  }
  return null;
}
