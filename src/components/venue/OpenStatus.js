import { Trans, useTranslation } from 'react-i18next';

import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatClockTime, formatDate } from '../../utils/format';
import { getOpenState } from '../../utils/openState';
import { AppText } from '../AppText';

// A weekday is ambiguous for a change that is further away.
const MAX_WEEKDAY_DAY_COUNT = 5;

function getTextKey({ state, nextChange }) {
  const isWithinDay = nextChange?.dayCount === 0;
  if (state === 'unknown') return 'guidance.hours.unknown';
  if (state === 'open') return isWithinDay ? 'guidance.hours.openUntil' : 'guidance.hours.open';
  if (nextChange?.isToday) return 'guidance.hours.closedUntil';
  return nextChange?.dayCount <= MAX_WEEKDAY_DAY_COUNT
    ? 'guidance.hours.closedUntilDay'
    : 'guidance.hours.closed';
}

/**
 * "Open until 22:00" in the venue's local time. It is a text element, so it can be nested in AppText.
 * @param {{venue: import('../../api/schema').components['schemas']['Venue']}} props
 */
export function OpenStatus({ venue }) {
  const { t } = useTranslation();
  const openState = getOpenState(venue, useCurrentMinute());
  const { state, nextChange } = openState;
  const isOpen = state === 'open' && !venue.isClosed;
  return (
    <AppText variant="small" color="textMuted">
      <Trans
        t={t}
        i18nKey={venue.isClosed ? 'guidance.hours.permanentlyClosed' : getTextKey(openState)}
        values={{
          time: nextChange && formatClockTime(nextChange.time),
          weekday: nextChange && formatDate(nextChange.date, { weekday: 'short' }),
        }}
        components={{ state: <AppText variant="chip" color={isOpen ? 'green' : 'brown'} /> }}
      />
    </AppText>
  );
}
