import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '../../components/venue/IconLabel';

const APPEARANCES = {
  disputed: { icon: 'scale-unbalanced', tone: 'warning' },
  unreported: { icon: 'help', tone: 'neutral' },
  cuisine: { icon: 'silverware-fork-knife', tone: 'brown' },
};

/** Says why `question` is asked at this venue. Renders nothing if it has no reason. */
export function ReasonBadge({ question: { reason, reportField } }) {
  const { t } = useTranslation();
  if (!APPEARANCES[reason]) return null;

  const label =
    reason === 'cuisine' ? t('ask.reason.cuisine') : t(`ask.reason.${reason}.${reportField}`);
  return (
    <View style={styles.container}>
      <IconLabel tinted label={label} {...APPEARANCES[reason]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-start' } });
