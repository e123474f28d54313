import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUser } from '../../hooks/account';

/** Replaces an open list that was deleted on another device, or whose session has expired. */
export function MissingListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useUser()
    ? {
        title: t('saved.list.goneTitle'),
        message: t('saved.list.goneMessage'),
        action: { label: t('saved.list.backToLists'), onPress: () => navigation.popToTop() },
      }
    : {
        title: t('saved.guest.title'),
        message: t('saved.guest.message'),
        action: { label: t('saved.signIn'), onPress: () => navigation.navigate('SignIn') },
      };
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState icon="playlist-remove" tone="brown" {...content} />
    </Screen>
  );
}
