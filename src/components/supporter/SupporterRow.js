import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/account';
import { formatDate } from '../../utils/format';
import { hasLapsedSubscription, hasSupporterStatus } from '../../utils/supporter';
import { ListRow } from '../ListRow';

function describeStatus(user, t) {
  if (hasSupporterStatus(user)) {
    return t('supporter.row.active', { date: formatDate(user.supporterUntil) });
  }
  if (hasLapsedSubscription(user)) {
    return t('supporter.row.lapsed', { date: formatDate(user.supporterUntil) });
  }
  return t('supporter.row.inactive');
}

export function SupporterRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <ListRow
      icon="sprout-outline"
      tone="green"
      title={t('supporter.name')}
      subtitle={describeStatus(user, t)}
      value={hasSupporterStatus(user) ? t('supporter.row.manage') : t('supporter.subscribe')}
      onPress={() => navigation.navigate('Supporter')}
    />
  );
}
