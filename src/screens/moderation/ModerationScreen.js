import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUser } from '../../hooks/account';
import { useStyles } from '../../theme';

import { CorrectionQueue } from './CorrectionQueue';
import { ReportQueue } from './ReportQueue';

const QUEUES = ['flagged', 'hidden', 'corrections'];

export function ModerationScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isModerator = useUser()?.role === 'moderator';
  const [queue, setQueue] = useState('flagged');
  const header = <ScreenHeader title={t('moderation.title')} />;

  if (!isModerator) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="shield-account-outline"
          tone="brown"
          title={t('moderation.forbidden.title')}
          message={t('moderation.forbidden.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen scroll={false} header={header}>
      <SegmentedControl
        label={t('moderation.title')}
        options={QUEUES.map((value) => ({ value, label: t(`moderation.queue.${value}`) }))}
        value={queue}
        onChange={setQueue}
        style={styles.queues}
      />
      {queue === 'corrections' ? <CorrectionQueue /> : <ReportQueue key={queue} status={queue} />}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ queues: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs } });
