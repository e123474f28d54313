import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildCardText } from '../../assistant/diningCard';
import { Card } from '../../components/Card';
import { useStyles } from '../../theme';

import { BilingualText } from './BilingualText';
import { DiningCardSection } from './DiningCardSection';

export function DiningCard({ variant, language }) {
  const userLanguage = useTranslation().i18n.language;
  const styles = useStyles(createStyles);
  const buildText = (textLanguage) =>
    buildCardText({ variant, staffLanguage: language, textLanguage });
  const staffText = buildText(language);
  const userText = language === userLanguage ? {} : buildText(userLanguage);

  const renderSentence = (key, textProps) => (
    <BilingualText
      variant="section"
      language={language}
      text={staffText[key]}
      translation={userText[key]}
      {...textProps}
    />
  );

  return (
    <Card padded={false}>
      <View style={styles.heading}>
        {renderSentence('title', { role: 'heading', variant: 'title', color: 'green' })}
        {renderSentence('detail')}
      </View>
      <DiningCardSection icon="barley-off" tone="danger">
        {renderSentence('grains')}
      </DiningCardSection>
      <DiningCardSection icon="hand-wash-outline" tone="brown">
        {renderSentence('crossContact')}
      </DiningCardSection>
      <DiningCardSection icon="magnify" tone="warning">
        {renderSentence('hiddenSources')}
      </DiningCardSection>
      <DiningCardSection icon="message-question-outline" tone="green">
        {renderSentence('thanks')}
      </DiningCardSection>
    </Card>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    heading: {
      gap: spacing.ms,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.lg,
      borderTopStartRadius: radius.card,
      borderTopEndRadius: radius.card,
      backgroundColor: colors.greenTint,
    },
  });
