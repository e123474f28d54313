import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function Disclaimer() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name="information-outline" size={18} color="textMuted" />}
      <AppText variant="caption" color="textMuted" style={styles.text}>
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
