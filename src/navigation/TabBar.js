import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from '../hooks/useTabBarInset';
import { useStyles } from '../theme';

import { AddMenu } from './AddMenu';

const MAX_LABEL_FONT_SCALE = 1.2;

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'green' : 'textMuted';
    const label = t(`common.tabs.${route.name}`);
    const selectTab = () => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        // The bar has a fixed height, so large text uses the iOS large content viewer.
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={selectTab}
        style={styles.tab}
      >
        {descriptors[route.key].options.tabBarIcon({ color })}
        <AppText
          variant="captionStrong"
          color={color}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    );
  });

  const centerIndex = tabs.length / 2;
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {tabs.slice(0, centerIndex)}
      <AddMenu />
      {tabs.slice(centerIndex)}
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      start: spacing.gutter,
      end: spacing.gutter,
      flexDirection: 'row',
      height: sizes.tabBar,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
    label: { fontSize: 11 },
  });
