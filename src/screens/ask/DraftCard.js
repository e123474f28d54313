import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatDraftText } from '../../assistant/questions';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useStyles, useTheme } from '../../theme';

import { DraftActions } from './DraftActions';
import { MessagePreview } from './MessagePreview';
import { MessageTranslation } from './MessageTranslation';
import { QuestionList } from './QuestionList';
import { StaffLanguagePicker } from './StaffLanguagePicker';
import { TranslationNotice } from './TranslationNotice';

export function DraftCard({ questions, format, language, isCheckingReports, onLanguageChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isMessage = format === 'message';
  const Content = isMessage ? MessagePreview : QuestionList;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="cardTitle" style={styles.heading}>
            {t(`ask.heading.${format}`)}
          </AppText>
          {isCheckingReports && (
            <ActivityIndicator
              accessible
              role="progressbar"
              aria-label={t('ask.checkingReports')}
              color={colors.green}
            />
          )}
        </View>
        <StaffLanguagePicker language={language} onChange={onLanguageChange} />
      </View>
      <TranslationNotice language={language} />
      <Content questions={questions} language={language} />
      <DraftActions
        draftText={formatDraftText({ questions, format, language })}
        language={language}
      />
      {isMessage && <MessageTranslation questions={questions} language={language} />}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
    heading: { flexShrink: 1 },
  });
