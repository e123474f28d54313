import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { PRACTICES, STAFF_KNOWLEDGE_NAMES } from '../../utils/practices';

import { IconLabel } from './IconLabel';

const REACTION_APPEARANCES = {
  none: { icon: 'emoticon-happy-outline', tone: 'neutral' },
  mild: { icon: 'alert-circle-outline', tone: 'warning' },
  significant: { icon: 'alert', tone: 'danger' },
};

/** A report's reaction and definite answers: first what a diner most needs to notice. */
export function ReportAnswers({ report }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { reaction, staffKnowledge } = report;
  const findPractices = (answer) => PRACTICES.filter((practice) => report[practice] === answer);

  const reactionLabel = reaction && {
    ...REACTION_APPEARANCES[reaction],
    label: t(`guidance.reaction.${reaction}`),
  };
  const labels = [
    reaction !== 'none' && reactionLabel,
    ...findPractices('no').map((practice) => ({
      // Most venues also serve gluten, so that answer is a fact and not a warning.
      ...(practice === 'fullyGfVenue'
        ? { icon: 'barley', tone: 'neutral' }
        : { icon: 'close', tone: 'danger' }),
      label: t(`guidance.missingPractice.${practice}`),
    })),
    ...findPractices('yes').map((practice) => ({
      icon: 'check',
      tone: 'green',
      label: t(`guidance.practice.${practice}`),
    })),
    staffKnowledge && {
      icon: 'account-tie-outline',
      label: t(`guidance.staffKnowledge.${STAFF_KNOWLEDGE_NAMES[staffKnowledge]}`),
    },
    reaction === 'none' && reactionLabel,
  ].filter(Boolean);

  if (labels.length === 0) return null;
  return (
    <View style={styles.labels}>
      {labels.map((props) => (
        <IconLabel key={props.label} tinted {...props} />
      ))}
    </View>
  );
}

const createStyles = () =>
  StyleSheet.create({ labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
