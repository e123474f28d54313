import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** @param {{message: string, onRetry?: () => void, title?: string, icon?: string}} props */
export function ErrorState({ message, onRetry, title, icon = 'cloud-alert-outline', style }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="danger"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
      style={style}
    />
  );
}
