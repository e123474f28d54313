import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStyles } from '../../theme';

/**
 * An empty or error state that is low enough to fit the sheet in map view.
 * @param {{icon: string, tone?: string, title: string, message: string, actions: object[]}} props
 *   `actions` are Button props, the main one first.
 */
export function SheetMessage({ icon, tone, title, message, actions }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <View style={styles.text}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="small" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      <ButtonRow
        size="small"
        actions={actions.map((action, index) => ({
          variant: index === 0 ? 'primary' : 'outline',
          ...action,
        }))}
      />
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms, padding: spacing.ms },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    text: { flex: 1 },
  });
