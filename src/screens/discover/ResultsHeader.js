import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStyles } from '../../theme';

import { describeOrigin } from './describeOrigin';

function getTitle({ venues, isCurrent, hasNextPage }, t) {
  if (!isCurrent || venues.length === 0) return t('discover.list.title');
  return hasNextPage
    ? t('discover.list.partialCount', { total: venues.length })
    : t('discover.list.count', { count: venues.length });
}

export function ResultsHeader({ origin, radius, results, isListView, onViewChange, onLayout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.header} onLayout={onLayout}>
      <View style={styles.handle} />
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('discover.origin.changeHint')}
          style={styles.text}
          onPress={() => navigation.navigate('PlacePicker')}
        >
          <AppText variant="section" numberOfLines={1}>
            {getTitle(results, t)}
          </AppText>
          <View style={styles.origin}>
            <AppText variant="captionStrong" color="brown" numberOfLines={2} style={styles.label}>
              {origin ? describeOrigin(origin, radius, t) : t('discover.origin.none')}
            </AppText>
            <Icon name="chevron-down" size={16} color="brown" />
          </View>
        </Touchable>
        <SegmentedControl
          compact
          hideOptionLabels={isNarrow}
          label={t('discover.list.view')}
          options={[
            { value: false, icon: 'map-outline', label: t('discover.list.mapView') },
            { value: true, icon: 'format-list-bulleted', label: t('discover.list.listView') },
          ]}
          value={isListView}
          onChange={onViewChange}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    handle: {
      alignSelf: 'center',
      width: 48,
      height: 5,
      borderRadius: radius.capsule,
      backgroundColor: colors.chipBorder,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
    origin: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    label: { flexShrink: 1 },
  });
