import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CUSTOM_TOPIC, TOPICS } from '../../assistant/questions';
import { Chip } from '../../components/Chip';
import { useStyles } from '../../theme';

export function TopicChips({ topics, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="group" aria-label={t('ask.topicsLabel')} style={styles.chips}>
      {[...TOPICS, CUSTOM_TOPIC].map((topic) => {
        const isSelected = topics.includes(topic);
        return (
          <Chip
            key={topic}
            label={t(`ask.topic.${topic}`)}
            icon={topic === CUSTOM_TOPIC && !isSelected ? 'plus' : undefined}
            selected={isSelected}
            onPress={() =>
              onChange(isSelected ? topics.filter((other) => other !== topic) : [...topics, topic])
            }
          />
        );
      })}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
