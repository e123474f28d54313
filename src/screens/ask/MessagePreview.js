import { StyleSheet, View } from 'react-native';

import { formatDraftText } from '../../assistant/questions';
import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

import { ReasonBadge } from './ReasonBadge';

export function MessagePreview({ questions, language }) {
  const styles = useStyles(createStyles);
  return (
    <>
      {questions
        .filter(({ reportField }) => reportField)
        .map((question) => (
          <ReasonBadge key={question.id} question={question} />
        ))}
      <View style={styles.bubble}>
        <AppText selectable language={language}>
          {formatDraftText({ questions, format: 'message', language })}
        </AppText>
      </View>
    </>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    bubble: {
      padding: spacing.md,
      borderRadius: radius.card,
      borderBottomEndRadius: spacing.xs,
      backgroundColor: colors.greenTint,
    },
  });
