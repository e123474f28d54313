import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDraftText } from '../../assistant/questions';
import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

/** The message in the user's language. Renders nothing if that is the staff's `language`. */
export function MessageTranslation({ questions, language }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  if (language === i18n.language) return null;

  const translatedText = formatDraftText({
    questions: questions.map(({ text, translation }) => ({ text: translation ?? text })),
    format: 'message',
    language: i18n.language,
  });
  return (
    <View style={styles.container}>
      <AppText variant="overline" color="brown">
        {t('ask.messageTranslation')}
      </AppText>
      <AppText variant="small" color="textMuted">
        {translatedText}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    container: {
      gap: spacing.xs,
      paddingTop: spacing.ms,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  });
