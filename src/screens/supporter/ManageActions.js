import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { openExternalUrl } from '../../utils/links';

/** @param {{managementUrl?: string | null}} props */
export function ManageActions({ managementUrl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {managementUrl ? (
        <Button
          role="link"
          variant="secondary"
          icon="open-in-new"
          label={t('supporter.manage')}
          onPress={() => openExternalUrl(managementUrl)}
        />
      ) : (
        <AppText variant="small" color="textMuted" align="center">
          {t('supporter.manageElsewhere')}
        </AppText>
      )}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
}
