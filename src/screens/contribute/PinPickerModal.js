import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { PinPicker } from '../../map/PinPicker';

/** A full-screen map on which the diner places the venue's pin. Mount it to open it. */
export function PinPickerModal({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const [position, setPosition] = useState(value ?? origin);
  const [isStreetDetailMissing, setIsStreetDetailMissing] = useState(false);

  const confirmPosition = () => {
    onChange({ lat: position.lat, lng: position.lng });
    onClose();
  };

  const footer = (
    <>
      <AppText variant="small" color="textMuted" align="center">
        {isStreetDetailMissing ? t('contribute.pin.noStreetsHint') : t('contribute.pin.hint')}
      </AppText>
      <Button label={t('contribute.pin.confirm')} disabled={!position} onPress={confirmPosition} />
    </>
  );
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen
        scroll={false}
        header={<ScreenHeader leading="close" title={t('contribute.pin.title')} onBack={onClose} />}
        footer={footer}
      >
        <PinPicker
          value={position}
          onChange={setPosition}
          onStreetDetailChange={setIsStreetDetailMissing}
        />
      </Screen>
    </Modal>
  );
}
