import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDraftText } from '../../assistant/questions';
import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

import { ReasonBadge } from './ReasonBadge';

export function MessagePreview({ questions, language }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const translatedQuestions = questions.map(({ text, translation }) => ({
    text: translation ?? text,
  }));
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
      {language !== i18n.language && (
        <View style={styles.translation}>
          <AppText variant="overline" color="brown">
            {t('ask.messageTranslation')}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatDraftText({
              questions: translatedQuestions,
              format: 'message',
              language: i18n.language,
            })}
          </AppText>
        </View>
      )}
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
    translation: { gap: spacing.xs },
  });
