import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useStyles } from '../../theme';

const SOURCE_LANGUAGE = 'en';

/** Renders nothing if both the staff's `language` and the user's are the source language. */
export function TranslationNotice({ language }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  if (language === SOURCE_LANGUAGE && i18n.language === SOURCE_LANGUAGE) return null;
  return (
    <View style={styles.notice}>
      <Icon name="translate" size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {t('ask.machineTranslated')}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  });
