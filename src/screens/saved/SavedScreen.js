import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/account';

import { SavedLists } from './SavedLists';

export function SavedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user) return <SavedLists key={user.id} />;

  return (
    <Screen>
      <PageTitle overline={t('saved.overline')} title={t('saved.title')} />
      <EmptyState
        icon="heart-outline"
        tone="brown"
        title={t('saved.guest.title')}
        message={t('saved.guest.message')}
        action={{ label: t('saved.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
