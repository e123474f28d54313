import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CUSTOM_TOPIC, TOPICS } from '../../assistant/questions';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStyles } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';

export function TopicChips({ topics, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  const chips = (
    <ChipRow role="group" aria-label={t('ask.topicsLabel')}>
      {[...TOPICS, CUSTOM_TOPIC].map((topic) => {
        const isSelected = topics.includes(topic);
        return (
          <Chip
            key={topic}
            label={t(`ask.topic.${topic}`)}
            icon={topic === CUSTOM_TOPIC && !isSelected ? 'plus' : undefined}
            selected={isSelected}
            onPress={() => onChange(toggleItem(topics, topic))}
          />
        );
      })}
    </ChipRow>
  );
  if (!isNarrow) return chips;

  // Wrapped onto three or more rows, the chips would push the first question off the screen.
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
    content: { paddingHorizontal: spacing.gutter },
  });
