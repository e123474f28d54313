import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { LocationPreview } from '../../components/venue/LocationPreview';

import { PinPickerModal } from './PinPickerModal';
import { useField } from './useField';

export function LocationField({ control }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(control, 'location');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FieldGroup label={t('contribute.venue.location')} error={error}>
      {value && <LocationPreview lat={value.lat} lng={value.lng} />}
      <Button
        variant={value ? 'outline' : 'secondary'}
        size="small"
        icon="map-marker-outline"
        label={value ? t('contribute.pin.move') : t('contribute.pin.place')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PinPickerModal value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </FieldGroup>
  );
}
