import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { MAX_PINNED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function Disclaimer() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={18} color="textMuted" />
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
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
