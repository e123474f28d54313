import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';

import { useDeviceOrigin } from './useDeviceOrigin';

const CONTROL_SIZE = 48;

export function MapControls({ onRecenter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { problem, switchToDevice } = useDeviceOrigin();

  function handleRecenter() {
    onRecenter();
    switchToDevice();
  }

  return (
    <View style={styles.row}>
      <Button
        icon="silverware-fork-knife"
        size={isLargeText ? 'small' : 'large'}
        label={t('discover.suggestions.title')}
        style={styles.suggestions}
        onPress={() => navigation.navigate('Suggestions')}
      />
      <IconButton
        icon={problem ? 'crosshairs-question' : 'crosshairs-gps'}
        color={problem ? 'textMuted' : 'green'}
        size={CONTROL_SIZE}
        label={t('discover.map.recentre')}
        style={styles.recenter}
        onPress={handleRecenter}
      />
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      pointerEvents: 'box-none',
    },
    recenter: { borderWidth: 1, borderColor: colors.chipBorder },
    suggestions: {
      flexShrink: 1,
      minHeight: CONTROL_SIZE,
      borderRadius: radius.capsule,
      ...shadows.raised,
    },
  });
