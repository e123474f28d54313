import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

import { QuestionText } from './QuestionText';
import { ReasonBadge } from './ReasonBadge';

export function QuestionList({ questions, language }) {
  const styles = useStyles(createStyles);
  return (
    <View role="list" style={styles.list}>
      {questions.map((question) => (
        <View key={question.id} role="listitem" style={styles.item}>
          <ReasonBadge question={question} />
          <QuestionText question={question} language={language} />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    list: { gap: spacing.ms },
    item: {
      gap: spacing.sm,
      paddingTop: spacing.ms,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  });
