import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AnswerControl } from '../../components/venue/AnswerControl';
import { useStyles } from '../../theme';

import { QuestionText } from './QuestionText';
import { TranslationNotice } from './TranslationNotice';

export function AnswerForm({ questions, language, notes }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <>
      <View>
        <AppText role="heading" variant="section">
          {t('ask.answers.title')}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('ask.answers.hint')}
        </AppText>
      </View>
      {questions.map((question) => (
        <Card key={question.id} style={styles.card}>
          <QuestionText question={question} language={language} />
          <AnswerControl
            hideLabel
            label={question.translation ?? question.text}
            value={notes.answers[question.id] ?? null}
            onChange={(answer) => notes.setAnswer(question.id, answer)}
          />
        </Card>
      ))}
      <TranslationNotice language={language} />
      {notes.hasAnswers && (
        <Button variant="text" label={t('ask.answers.clear')} onPress={notes.clearAnswers} />
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
  });
