import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useStyles } from '../../theme';

/** @param {{notes: ReturnType<typeof import('./useNotedAnswers').useNotedAnswers>}} props */
export function AnswerActions({ notes }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (!notes.isNoting) {
    return (
      <Button icon="pencil-outline" label={t('ask.answers.start')} onPress={notes.startNoting} />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.done')}
        onPress={notes.stopNoting}
        style={styles.secondary}
      />
      <Button
        label={t('ask.answers.addToReport')}
        disabled={!notes.hasAnswers}
        onPress={notes.addToReport}
        style={styles.primary}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.ms },
    secondary: { flexGrow: 1 },
    primary: { flexGrow: 3, flexShrink: 1 },
  });
