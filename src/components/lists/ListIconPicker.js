import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsSupporter } from '../../hooks/supporter';
import { useStyles, useTheme } from '../../theme';
import { DEFAULT_LIST_ICON, LIST_ICONS } from '../../utils/lists';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { IconLabel } from '../venue/IconLabel';

/**
 * A null value is the default icon. Without Supporter, any icon but that and `storedIcon` opens
 * the offer.
 * @param {{value: string | null, storedIcon?: string | null, onChange: Function}} props
 */
export function ListIconPicker({ value, storedIcon, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, sizes } = useTheme();
  const styles = useStyles(createStyles);
  const isSupporter = useIsSupporter();
  const selectedTone = { color: colors.onPrimary, tint: colors.primary };

  function selectIcon(icon) {
    if (isSupporter || icon === null || icon === storedIcon) onChange(icon);
    else navigation.navigate('Supporter', { reason: 'icon' });
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{t('saved.editor.icon')}</AppText>
        {!isSupporter && (
          <IconLabel tinted tone="green" icon="sprout-outline" label={t('supporter.name')} />
        )}
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('saved.editor.icon')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.icons}
      >
        {[null, ...LIST_ICONS].map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            aria-label={t(`saved.icon.${icon ?? 'default'}`)}
            onPress={() => selectIcon(icon)}
          >
            <IconTile
              icon={icon ?? DEFAULT_LIST_ICON}
              tone={icon === value ? selectedTone : 'brown'}
              size={sizes.touchTarget}
            />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    scroller: { marginHorizontal: -spacing.lg },
    icons: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
