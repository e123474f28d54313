import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useImperativeHandle, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { useStyles, useTheme } from '../theme';

/**
 * A page that stays clear of the safe areas, the keyboard and the tab bar.
 * @param {object} props Also takes the props of ScrollView.
 * @param {import('react').ReactNode} [props.header] Fixed above the content.
 * @param {import('react').ReactNode} [props.footer] Fixed below the content, on a surface.
 * @param {boolean} [props.scroll] False for a child that scrolls and pads itself, such as a list.
 * @param {import('react').Ref<ScrollView>} [props.scrollRef]
 */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  style,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? tabBarInset : insets.bottom + spacing.md;
  // The keyboard covers the home bar and the tab bar, so the footer's inset goes behind it.
  const keyboardOffset = footer ? spacing.md - bottomInset : 0;
  const scrollViewRef = useRef(null);
  useImperativeHandle(scrollRef, () => scrollViewRef.current);
  useRevealFocusedInput(scrollViewRef);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }, style]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.md : bottomInset },
              contentStyle,
            ]}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = ({ colors, shadows, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.ms,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
    },
    footer: {
      gap: spacing.ms,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.ms,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
  });
