import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';

export function GuestCard({ onSignIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && <BrandMark size={56} />}
        <View style={styles.text}>
          <AppText variant="cardTitle">{t('profile.guest.title')}</AppText>
          <AppText variant="small" color="textMuted">
            {t('profile.guest.message')}
          </AppText>
        </View>
      </View>
      <Button label={t('profile.guest.signIn')} onPress={onSignIn} />
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    text: { flex: 1, gap: 2 },
  });
