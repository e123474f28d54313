import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { ListRow } from './ListRow';

const THUMB_SIZE = 24;

/**
 * A row that acts as a switch over its whole width. Also takes the props of ListRow.
 * @param {{label: string, value: boolean, onValueChange: (value: boolean) => void}} props
 */
export function Toggle({ label, value, onValueChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      role="switch"
      title={label}
      checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      width: 50,
      padding: 3,
      borderRadius: radius.capsule,
      backgroundColor: colors.chipBorder,
    },
    trackOn: { justifyContent: 'flex-end', backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.capsule,
      backgroundColor: colors.textMuted,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  });
