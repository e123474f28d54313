import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

/**
 * Text for the staff, above its translation into the user's language.
 *
 * @param {object} props Other props go to the AppText of `text`.
 * @param {string} props.text
 * @param {string} [props.language] The language of `text`.
 * @param {string | null} [props.translation]
 */
export function BilingualText({ text, translation, ...textProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <AppText {...textProps}>{text}</AppText>
      {translation ? (
        <AppText variant="small" color="textMuted">
          {translation}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { gap: spacing.xs },
  });
