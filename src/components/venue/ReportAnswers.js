import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { PRACTICES, STAFF_KNOWLEDGE_NAMES } from '../../utils/practices';

import { IconLabel } from './IconLabel';

const REACTION_TONES = { mild: 'warning', significant: 'danger' };

/** Returns IconLabel props for the reaction and the missing practices. */
function getWarningLabels(report, t) {
  const { reaction } = report;
  // Most venues also serve gluten, so that answer is a fact and not a warning.
  const missingPractices = PRACTICES.filter(
    (practice) => practice !== 'fullyGfVenue' && report[practice] === 'no',
  );
  return [
    reaction in REACTION_TONES && {
      icon: 'alert',
      tone: REACTION_TONES[reaction],
      label: t(`guidance.reaction.${reaction}`),
    },
    ...missingPractices.map((practice) => ({
      icon: 'close',
      tone: 'danger',
      label: t(`guidance.missingPractice.${practice}`),
    })),
  ].filter(Boolean);
}

/** Returns IconLabel props for the other definite answers. */
function getFactLabels(report, t) {
  const { fullyGfVenue, reaction, staffKnowledge } = report;
  const presentPractices = PRACTICES.filter((practice) => report[practice] === 'yes');
  return [
    ...presentPractices.map((practice) => ({
      icon: 'check',
      tone: 'green',
      label: t(`guidance.practice.${practice}`),
    })),
    fullyGfVenue === 'no' && { icon: 'barley', label: t('guidance.missingPractice.fullyGfVenue') },
    staffKnowledge && {
      icon: 'account-tie-outline',
      label: t(`guidance.staffKnowledge.${STAFF_KNOWLEDGE_NAMES[staffKnowledge]}`),
    },
    reaction === 'none' && { icon: 'emoticon-happy-outline', label: t('guidance.reaction.none') },
  ].filter(Boolean);
}

export function ReportAnswers({ report }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const warningLabels = getWarningLabels(report, t);
  const factLabels = getFactLabels(report, t);
  return (
    <>
      {warningLabels.length > 0 && (
        <View style={styles.labels}>
          {warningLabels.map((props) => (
            <IconLabel key={props.label} tinted {...props} />
          ))}
        </View>
      )}
      {factLabels.length > 0 && (
        <View style={styles.labels}>
          {factLabels.map((props) => (
            <IconLabel key={props.label} {...props} />
          ))}
        </View>
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.ms, rowGap: 6 },
  });
