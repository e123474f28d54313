import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useStyles, useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../theme/typography';
import { countCodePoints } from '../utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * @param {object} props Also takes the props and the ref of TextInput.
 * @param {string} props.label
 * @param {boolean} [props.hideLabel] Keeps the label for screen readers only.
 * @param {boolean} [props.round] Makes the box a capsule.
 * @param {string} [props.hint]
 * @param {string} [props.error] Replaces the hint.
 * @param {number} [props.limit] Shows a code point counter. It does not truncate the value.
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.trailing]
 */
export function TextField({
  label,
  hideLabel = false,
  round = false,
  hint,
  error,
  limit,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value ?? '');

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <AppText variant="bodyStrong">{label}</AppText>}
      <View
        style={[
          styles.box,
          round && styles.round,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.green}
          selectionColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error || hint || limit ? (
        <View style={styles.notes}>
          <AppText
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant={error ? 'captionStrong' : 'caption'}
            color={error ? 'danger' : 'textMuted'}
            style={styles.message}
          >
            {error || hint}
          </AppText>
          {limit ? (
            <AppText variant="caption" color={length > limit ? 'danger' : 'textMuted'}>
              {t('common.characterCount', { length, limit })}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, isRtl, radius, sizes, spacing, typography }) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    round: { paddingStart: spacing.xs, borderRadius: radius.capsule },
    focused: { borderColor: colors.green, boxShadow: `0 0 0 1px ${colors.green}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    icon: { marginStart: spacing.ms },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control - 2,
      padding: spacing.ms,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.cardTitle.fontSize,
      // Unlike Text, TextInput does not mirror its alignment with the layout.
      textAlign: isRtl ? 'right' : 'left',
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 2 * sizes.control, textAlignVertical: 'top' },
    notes: { flexDirection: 'row', gap: spacing.sm },
    message: { flex: 1 },
  });
