import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * @param {object} props
 * @param {string} [props.title]
 * @param {'back' | 'close'} [props.leading]
 * @param {() => void} [props.onBack] Defaults to `navigation.goBack`.
 * @param {import('react').ReactNode} [props.actions]
 */
export function ScreenHeader({ title, leading = 'back', onBack, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isClose = leading === 'close';
  return (
    <View style={styles.header}>
      <IconButton
        icon={isClose ? 'close' : 'arrow-left'}
        label={isClose ? t('common.close') : t('common.back')}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="cardTitle" align="center" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
    },
  });
