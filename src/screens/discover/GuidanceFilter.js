import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useTheme } from '../../theme';

/** Higher Risk is not offered: as a minimum it would exclude only venues without a level. */
const MINIMUM_LEVELS = ['some_safeguards', 'well_prepared', 'dedicated'];

export function GuidanceFilter({ value, onChange }) {
  const { t } = useTranslation();
  const { guidance } = useTheme();

  function getTitle(level) {
    const name = t(`guidance.level.${level}`);
    return level === 'dedicated' ? name : t('discover.filters.orBetter', { level: name });
  }

  return (
    <RowGroup title={t('discover.filters.guidance')}>
      <ListRow
        role="radio"
        icon="map-marker-multiple-outline"
        tone="neutral"
        title={t('discover.filters.anyGuidance')}
        checked={value === null}
        onPress={() => onChange(null)}
      />
      {MINIMUM_LEVELS.map((level) => (
        <ListRow
          key={level}
          role="radio"
          icon={guidance[level].icon}
          tone={guidance[level]}
          title={getTitle(level)}
          checked={value === level}
          onPress={() => onChange(level)}
        />
      ))}
    </RowGroup>
  );
}
