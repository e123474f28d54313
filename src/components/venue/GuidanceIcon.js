import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { IconTile } from '../IconTile';

/**
 * A guidance level's icon on its tint. For a single venue use GuidanceBadge, which adds the cautions.
 * @param {{level: string, size?: number}} props
 */
export function GuidanceIcon({ level, size = 24 }) {
  const { t } = useTranslation();
  const tone = useTheme().guidance[level];
  return (
    <View accessible role="img" aria-label={t(`guidance.level.${level}`)}>
      <IconTile icon={tone.icon} tone={tone} size={size} round />
    </View>
  );
}
