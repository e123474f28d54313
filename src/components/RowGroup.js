import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with dividers between them, under an optional heading. */
export function RowGroup({ title, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={style}>
      {title ? (
        <AppText role="heading" variant="overline" color="brown" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    title: { marginVertical: spacing.sm, marginHorizontal: spacing.xs },
    divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.divider },
  });
