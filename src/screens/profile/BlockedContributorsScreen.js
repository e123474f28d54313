import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useUser } from '../../hooks/account';
import { useBlockedUsers, useUnblockUser } from '../../hooks/blocks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';
import { getErrorMessage, showErrorToast } from '../../utils/errors';

function BlockedContributorRow({ contributor: { userId, displayName } }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useUnblockUser();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const name = displayName ?? t('guidance.report.anonymous');

  function unblockUser() {
    mutate(userId, { onError: (error) => showErrorToast(error, unblockUser) });
  }

  const unblockButton = (
    <Button
      variant="outline"
      size="small"
      label={t('profile.blocked.unblock')}
      aria-label={t('profile.blocked.unblockName', { name })}
      loading={isPending}
      onPress={unblockUser}
    />
  );
  if (!isLargeText) return <ListRow icon="account-outline" title={name} trailing={unblockButton} />;
  return (
    <View style={styles.stackedRow}>
      <AppText variant="bodyStrong">{name}</AppText>
      {unblockButton}
    </View>
  );
}

function BlockedContributorList() {
  const { t } = useTranslation();
  const { data: contributors, error, refetch } = useBlockedUsers();

  if (!contributors) {
    return error ? (
      <ErrorState message={getErrorMessage(error, t)} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }
  if (contributors.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('profile.blocked.emptyTitle')}
        message={t('profile.blocked.emptyMessage')}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('profile.blocked.message')}</AppText>
      <RowGroup>
        {contributors.map((contributor) => (
          <BlockedContributorRow key={contributor.userId} contributor={contributor} />
        ))}
      </RowGroup>
    </>
  );
}

export function BlockedContributorsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen header={<ScreenHeader title={t('profile.blocked.title')} />}>
      {user ? (
        <BlockedContributorList />
      ) : (
        <EmptyState
          icon="account-outline"
          title={t('profile.blocked.signedOut')}
          action={{
            label: t('profile.guest.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    stackedRow: { alignItems: 'flex-start', gap: spacing.sm, padding: spacing.md },
  });
