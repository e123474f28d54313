import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';

import { CautionList } from './CautionList';
import { IconLabel } from './IconLabel';

/**
 * A venue's guidance level. It always includes the cautions, because the level alone can hide them.
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Venue']} props.venue
 * @param {import('react').ReactNode} [props.children] Shown beside the level.
 */
export function GuidanceBadge({ venue, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tone = useTheme().guidance[venue.guidance];
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconLabel
          tinted
          icon={tone.icon}
          tone={tone}
          label={t(`guidance.level.${venue.guidance}`)}
        />
        {children}
      </View>
      <CautionList cautions={venue.cautions} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
  });
