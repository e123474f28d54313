import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/**
 * A modal panel at the bottom of the screen. It is as tall as its content, which scrolls.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.footer] Fixed below the content.
 * @param {boolean} [props.padded] False for children that pad themselves, such as ListRow.
 */
export function Sheet({ visible, onClose, title, footer, padded = true, children }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const safeArea = {
    marginTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={styles.overlay}
      panelStyle={[styles.panel, safeArea]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padded && styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    panel: { borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.gutter,
      paddingEnd: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.ms, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.ms },
  });
