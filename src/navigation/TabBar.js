import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTabBarOffset } from '../hooks/useTabBarInset';
import { useStyles } from '../theme';

import { AddMenu } from './AddMenu';

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();
  // Four large labels do not fit, so the selected tab alone has one.
  const isLargeText = useIsLargeText();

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
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={selectTab}
        style={[styles.tab, isLargeText && styles.contentSizedTab]}
      >
        {descriptors[route.key].options.tabBarIcon({ color })}
        {(isSelected || !isLargeText) && (
          <AppText
            variant="captionStrong"
            color={color}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </AppText>
        )}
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
    tab: { flexGrow: 1, flexBasis: 0, alignItems: 'center', justifyContent: 'center', gap: 1 },
    contentSizedTab: { flexBasis: 'auto', flexShrink: 1, minWidth: sizes.touchTarget },
    label: { maxWidth: '100%', fontSize: 11 },
  });
