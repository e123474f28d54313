import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../utils/format';
import { AppText } from '../AppText';

/** @param {{updatedAt?: number | null}} props Also takes the props of AppText. */
export function LastUpdated({ updatedAt, ...textProps }) {
  const { t } = useTranslation();
  if (!updatedAt) return null;
  return (
    <AppText variant="caption" color="textMuted" {...textProps}>
      {t('queue.lastUpdated', { timestamp: formatTimestamp(updatedAt) })}
    </AppText>
  );
}
