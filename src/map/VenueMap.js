import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';

import { MapView } from './MapView';

/**
 * A map of venue pins. A press on pins that lie on top of each other asks which one was meant.
 *
 * @param {object} props Also takes the props of MapView.
 * @param {import('./protocol').MapState['pins']} props.pins
 * @param {(venueId: string) => void} props.onPinPress
 */
export function VenueMap({ pins, onPinPress, ...mapProps }) {
  const { t } = useTranslation();
  const { guidance } = useTheme();
  const [overlappingPins, setOverlappingPins] = useState([]);

  function handlePinsPress(ids) {
    if (ids.length === 1) onPinPress(ids[0]);
    else setOverlappingPins(pins.filter(({ id }) => ids.includes(id)));
  }

  function selectPin(id) {
    setOverlappingPins([]);
    onPinPress(id);
  }

  function describePin(pin) {
    const level = t(`guidance.level.${pin.guidance}`);
    return pin.hasCautions ? t('discover.map.levelWithCautions', { level }) : level;
  }

  return (
    <>
      <MapView
        label={t('discover.map.label')}
        pins={pins}
        onPinsPress={handlePinsPress}
        {...mapProps}
      />
      <Sheet
        visible={overlappingPins.length > 0}
        title={t('discover.map.overlappingPins', { count: overlappingPins.length })}
        padded={false}
        onClose={() => setOverlappingPins([])}
      >
        {overlappingPins.map((pin) => (
          <ListRow
            key={pin.id}
            title={pin.name}
            subtitle={describePin(pin)}
            icon={guidance[pin.guidance].icon}
            tone={guidance[pin.guidance]}
            onPress={() => selectPin(pin.id)}
          />
        ))}
      </Sheet>
    </>
  );
}
