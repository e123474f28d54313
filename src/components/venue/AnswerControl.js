import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';

const ANSWERS = ['yes', 'no', 'unsure'];

/**
 * A question with yes, no and unsure.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.hideLabel] Keeps the label for screen readers only.
 * @param {string} [props.hint]
 * @param {?('yes' | 'no' | 'unsure')} props.value Null selects nothing.
 * @param {(value: 'yes' | 'no' | 'unsure') => void} props.onChange
 */
export function AnswerControl({ label, hideLabel = false, hint, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const options = ANSWERS.map((answer) => ({
    value: answer,
    label: t(`guidance.answer.${answer}`),
  }));
  return (
    <View style={styles.question}>
      {!hideLabel && (
        <View>
          <AppText variant="bodyStrong">{label}</AppText>
          {hint ? (
            <AppText variant="small" color="textMuted">
              {hint}
            </AppText>
          ) : null}
        </View>
      )}
      <SegmentedControl
        showCheck
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ question: { gap: spacing.sm } });
