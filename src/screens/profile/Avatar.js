import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useStyles } from '../../theme';

const SIZE = 60;

/** The initial of `name`, or a figure if `name` is null. */
export function Avatar({ name }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.avatar}>
      {name ? (
        <AppText variant="title" color="onPrimary" allowFontScaling={false}>
          {[...name][0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="account" size={SIZE / 2} color="onPrimary" />
      )}
    </View>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      width: SIZE,
      height: SIZE,
      borderRadius: radius.capsule,
      backgroundColor: colors.primary,
    },
  });
