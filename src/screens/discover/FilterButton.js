import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFiltersStore } from '../../stores/filters';
import { useStyles } from '../../theme';
import { countAttributeFilters } from '../../utils/filters';
import { formatNumber } from '../../utils/format';

const BADGE_SIZE = 18;

/** Opens Filters, and shows how many are active. The sheet's header shows the radius. */
export function FilterButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const count = useFiltersStore((state) => countAttributeFilters(state.filters));
  return (
    <View>
      <IconButton
        icon="tune-variant"
        variant="tinted"
        label={
          count > 0 ? t('discover.filters.buttonWithCount', { count }) : t('discover.filters.title')
        }
        onPress={() => navigation.navigate('Filters')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="captionStrong" color="surface" allowFontScaling={false}>
            {formatNumber(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -2,
      end: -2,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: BADGE_SIZE,
      height: BADGE_SIZE,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.capsule,
      backgroundColor: colors.brown,
      pointerEvents: 'none',
    },
  });
