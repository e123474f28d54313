import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { CUISINES, getCuisineLabel } from '../../utils/venueOptions';

import { ChipRow } from './ChipRow';
import { FieldGroup } from './FieldGroup';
import { MAX_CUISINE_COUNT } from './formRules';
import { toggleItem } from './toggleItem';
import { useField } from './useField';

export function CuisineField({ control }) {
  const { t } = useTranslation();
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
        <ChipRow>{CUISINES.map(renderChip)}</ChipRow>
      </Sheet>
    </FieldGroup>
  );
}
