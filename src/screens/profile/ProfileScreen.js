import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { QueueBanner } from '../../components/offline/QueueBanner';
import { SupporterRow } from '../../components/supporter/SupporterRow';
import { useUser } from '../../hooks/account';

import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { DisplayNameDialog } from './DisplayNameDialog';
import { GuestCard } from './GuestCard';
import { SettingsGroup } from './SettingsGroup';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen>
      <PageTitle
        overline={t(`profile.roles.${user?.role ?? 'guest'}`)}
        title={t('common.tabs.Profile')}
      />
      {user ? (
        <AccountCard user={user} onEditName={() => setIsEditingName(true)} />
      ) : (
        <GuestCard onSignIn={() => navigation.navigate('SignIn')} />
      )}
      <QueueBanner />
      {user && (
        <RowGroup title={t('profile.sections.community')}>
          <ListRow
            icon="clipboard-text-outline"
            title={t('profile.myReports')}
            onPress={() => navigation.navigate('MyReports')}
          />
          <SupporterRow />
          <ListRow
            icon="account-cancel-outline"
            title={t('profile.blocked.title')}
            onPress={() => navigation.navigate('BlockedContributors')}
          />
          {user.role === 'moderator' && (
            <ListRow
              icon="flag-outline"
              title={t('profile.moderationQueue')}
              onPress={() => navigation.navigate('ModerationQueue')}
            />
          )}
        </RowGroup>
      )}
      <SettingsGroup />
      <RowGroup title={t('profile.sections.help')}>
        <ListRow
          icon="chef-hat"
          title={t('profile.guidance.title')}
          onPress={() => navigation.navigate('GuidanceHelp')}
        />
        <ListRow
          icon="information-outline"
          title={t('profile.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {user && <AccountActions user={user} />}
      {/* Not conditional on `user`, so that a 401 keeps the typed name. */}
      {isEditingName && <DisplayNameDialog onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
