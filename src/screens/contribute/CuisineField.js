import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldGroup } from '../../components/FieldGroup';
import { Sheet } from '../../components/Sheet';
import { toggleItem } from '../../utils/toggleItem';
import { getCuisineLabel, getSortedCuisines } from '../../utils/venueOptions';

import { MAX_CUISINE_COUNT } from './formRules';
import { useField } from './useField';

export function CuisineField({ control }) {
  const { t, i18n } = useTranslation();
  const { value: cuisines, error, onChange } = useField(control, 'cuisines');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('contribute.venue.cuisine');
  const closeSheet = () => setIsSheetOpen(false);

  const renderChip = (slug) => (
    <Chip
      key={slug}
      label={getCuisineLabel(slug, t)}
      selected={cuisines.includes(slug)}
      disabled={!cuisines.includes(slug) && cuisines.length >= MAX_CUISINE_COUNT}
      onPress={() => onChange(toggleItem(cuisines, slug))}
    />
  );

  return (
    <FieldGroup label={label} error={error}>
      <ChipRow>
        {cuisines.map(renderChip)}
        <Chip
          icon="plus"
          label={t('contribute.venue.addCuisine')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <Sheet
        visible={isSheetOpen}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ChipRow>{getSortedCuisines(t, i18n.language).map(renderChip)}</ChipRow>
      </Sheet>
    </FieldGroup>
  );
}
