import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

// It is pinned, so at a larger scale it would cover most of a small screen.
const MAX_FONT_SCALE = 1.5;

export function Disclaimer() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={18} color="textMuted" />
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('guidance.disclaimer')}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  });
