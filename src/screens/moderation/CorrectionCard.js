import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useStyles } from '../../theme';
import { getDistanceMeters } from '../../utils/coordinates';
import { formatDistance, formatTimestamp } from '../../utils/format';
import { CORRECTION_ICONS } from '../../utils/venueOptions';

import { VenueLink } from './VenueLink';
import { describeChanges } from './describeChanges';

/**
 * @param {object} props
 * @param {import('../../api/corrections').Correction} props.correction
 * @param {boolean} props.isDismissing
 * @param {() => void} props.onApply
 * @param {() => void} props.onDismiss
 */
export function CorrectionCard({ correction, isDismissing, onApply, onDismiss }) {
  const { kind, venue, duplicateOf, note, createdAt } = correction;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const changes = describeChanges(correction, t);
  const isApplicable = kind !== 'wrong_details' || changes.length > 0;
  const actions = [
    {
      label: t('moderation.correction.dismiss'),
      variant: 'outline',
      loading: isDismissing,
      onPress: onDismiss,
    },
    isApplicable && {
      label: t(`moderation.correction.${kind}.apply`),
      disabled: isDismissing,
      onPress: onApply,
    },
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CORRECTION_ICONS[kind]}
        title={t(`moderation.correction.${kind}.title`)}
        subtitle={formatTimestamp(createdAt)}
        style={styles.heading}
      />
      <VenueLink venue={venue} />
      {duplicateOf && (
        <>
          <AppText variant="captionStrong" color="textMuted">
            {t('moderation.correction.duplicateOf', {
              distance: formatDistance(getDistanceMeters(venue, duplicateOf)),
            })}
          </AppText>
          <VenueLink venue={duplicateOf} />
        </>
      )}
      {changes.map(({ field, before, after }) => (
        <View key={field}>
          <AppText variant="overline" color="brown">
            {t(`moderation.correction.field.${field}`)}
          </AppText>
          {before ? (
            <AppText
              aria-label={t('moderation.correction.before', { value: before })}
              color="textMuted"
              style={styles.before}
            >
              {before}
            </AppText>
          ) : null}
          <AppText variant="bodyStrong">{after}</AppText>
        </View>
      ))}
      {note ? <AppText>{t('moderation.correction.note', { note })}</AppText> : null}
      <ButtonRow size="small" actions={actions.filter(Boolean)} />
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.ms },
    heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
    before: { textDecorationLine: 'line-through' },
  });
