import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says that the questions come from the device, because `POST /assist` failed. */
export function FallbackNotice({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('ask.fallback.title')}
      message={isOnline ? t('ask.fallback.failed') : t('ask.fallback.offline')}
      onPress={isOnline ? onRetry : undefined}
    />
  );
}
