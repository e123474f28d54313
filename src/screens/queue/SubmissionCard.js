import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { IconLabel } from '../../components/venue/IconLabel';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../theme';
import { formatDate } from '../../utils/format';

import { DiscardDialog } from './DiscardDialog';
import { RefusalDetails } from './RefusalDetails';

function describeStatus({ refusal, queuedVenueKey }, isOnline, t) {
  if (refusal) {
    return { icon: 'alert-circle-outline', tone: 'danger', label: t('queue.status.refused') };
  }
  const waiting = { icon: 'clock-outline', tone: 'brown' };
  if (queuedVenueKey) return { ...waiting, label: t('queue.status.waitingForVenue') };
  return { ...waiting, label: isOnline ? t('queue.status.queued') : t('queue.status.offline') };
}

/** @param {{submission: import('../../offline/submissionQueue').Submission}} props */
export function SubmissionCard({ submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { key: submissionKey, type, payload, venueName, queuedVenueKey, refusal } = submission;
  const isReport = type === 'report';

  function editSubmission() {
    if (isReport) {
      const target = queuedVenueKey ? { queuedVenueKey } : { venueId: payload.venueId };
      navigation.navigate('AddExperience', { ...target, venueName, submissionKey });
    } else {
      navigation.navigate('AddVenue', { submissionKey });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={isReport ? 'silverware-fork-knife' : 'map-marker-plus-outline'} />
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {venueName}
          </AppText>
          <AppText variant="small" color="textMuted" style={styles.type}>
            {isReport
              ? t('queue.type.report', { date: formatDate(payload.visitDate) })
              : t('queue.type.venue')}
          </AppText>
          <IconLabel tinted {...describeStatus(submission, isOnline, t)} />
        </View>
      </View>
      {refusal && <RefusalDetails submission={submission} />}
      <ButtonRow
        size="small"
        actions={[
          {
            variant: 'outline',
            icon: 'pencil-outline',
            label: t('queue.edit'),
            'aria-label': t('queue.editLabel', { name: venueName }),
            onPress: editSubmission,
          },
          {
            variant: 'outline',
            icon: 'trash-can-outline',
            label: t('queue.discard.action'),
            'aria-label': t('queue.discard.label', { name: venueName }),
            onPress: () => setIsDiscarding(true),
          },
        ]}
      />
      {isDiscarding && (
        <DiscardDialog submission={submission} onClose={() => setIsDiscarding(false)} />
      )}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
    summary: { flexDirection: 'row', gap: spacing.ms },
    text: { flex: 1, alignItems: 'flex-start' },
    type: { marginBottom: spacing.sm },
  });
