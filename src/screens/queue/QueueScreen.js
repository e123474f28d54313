import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUser } from '../../hooks/account';
import { useSubmissions } from '../../hooks/submissions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestUpload } from '../../offline/accountSync';
import { isSendable } from '../../offline/submissionQueue';

import { SubmissionCard } from './SubmissionCard';

export function QueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const submissions = useSubmissions();
  const upload = useMutation({ mutationFn: requestUpload });
  const header = <ScreenHeader title={t('queue.title')} />;

  if (submissions.length === 0) {
    const content = user
      ? {
          icon: 'cloud-check-outline',
          title: t('queue.empty.title'),
          message: t('queue.empty.message'),
          action: { label: t('common.done'), onPress: () => navigation.goBack() },
        }
      : {
          icon: 'clock-outline',
          title: t('queue.signedOut.title'),
          message: t('queue.signedOut.message'),
          action: { label: t('saved.signIn'), onPress: () => navigation.navigate('SignIn') },
        };
    return (
      <Screen header={header}>
        <EmptyState {...content} />
      </Screen>
    );
  }

  const footer = isOnline && submissions.some(isSendable) && (
    <>
      {upload.isSuccess && (
        <AppText role="alert" variant="small" color="textMuted" align="center">
          {t('queue.stillQueued')}
        </AppText>
      )}
      <Button
        icon="send-outline"
        label={t('queue.sendNow')}
        loading={upload.isPending}
        onPress={() => upload.mutate()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText color="textMuted">{t('queue.intro')}</AppText>
      {submissions.map((submission) => (
        <SubmissionCard key={submission.key} submission={submission} />
      ))}
    </Screen>
  );
}
