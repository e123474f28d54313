import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';

import { Avatar } from './Avatar';

/** @param {{user: import('../../api/me').User, onEditName: () => void}} props */
export function AccountCard({ user, onEditName }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <Avatar name={user.displayName} />}
      <View style={styles.text}>
        <AppText variant="section">{user.displayName ?? t('guidance.report.anonymous')}</AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.authId}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        variant="tinted"
        label={t('profile.editName')}
        onPress={onEditName}
      />
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    text: { flex: 1 },
  });
