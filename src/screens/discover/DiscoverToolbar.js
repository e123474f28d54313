import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStyles } from '../../theme';

import { FilterButton } from './FilterButton';
import { QuickFilters } from './QuickFilters';

/** The search capsule and the quick filters over the map. */
export function DiscoverToolbar({ onLayout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top }]} onLayout={onLayout}>
      <View style={styles.capsule}>
        <Touchable
          aria-label={t('discover.search.label')}
          style={styles.search}
          onPress={() => navigation.navigate('Search')}
        >
          <Icon name="magnify" color="textMuted" />
          <AppText color="textMuted" numberOfLines={1} style={styles.placeholder}>
            {t('discover.search.placeholder')}
          </AppText>
        </Touchable>
        <FilterButton />
      </View>
      <QuickFilters />
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }) =>
  StyleSheet.create({
    toolbar: {
      // Keeps the status bar legible over the map.
      backgroundImage: `linear-gradient(${colors.background}, ${colors.background}00)`,
      pointerEvents: 'box-none',
    },
    capsule: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: spacing.ms,
      marginHorizontal: spacing.gutter,
      paddingEnd: spacing.xs,
      borderRadius: radius.capsule,
      borderWidth: 1,
      borderColor: colors.chipBorder,
      backgroundColor: colors.surface,
      ...shadows.raised,
    },
    search: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingStart: spacing.md,
      paddingEnd: spacing.xs,
    },
    placeholder: { flex: 1 },
  });
