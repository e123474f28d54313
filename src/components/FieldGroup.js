import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { AppText } from './AppText';

/** The label, hint and error around a control that is not a text field. */
export function FieldGroup({ label, hint, error, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      <View>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="small" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="captionStrong" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ group: { gap: spacing.sm } });
