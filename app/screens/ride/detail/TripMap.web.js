import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { mapPinsOf } from '../../../../rules/places';
import { useFeaturesQuery } from '../../../services/account.service';
import { MAP_FRAME, pinColorOf } from './mapLook';

const LETTERS = { pickup: 'A', dropoff: 'B' };

function markerOf(pin) {
  // A label is one character.
  const label = pin.number < 10 ? pin.number : LETTERS[pin.kind];
  const color = pinColorOf(pin).replace('#', '0x');
  return [`color:${color}`, label && `label:${label}`, `${pin.lat},${pin.lng}`]
    .filter(Boolean)
    .join('|');
}

/** Google's static map of a ride's stops and its driver's last tapped position. */
export default function TripMap({ ride }) {
  const { t } = useTranslation();
  const key = useFeaturesQuery().data?.mapsKey;
  const [failedUri, setFailedUri] = useState(null);
  const markers = mapPinsOf(ride).map((pin) => ['markers', markerOf(pin)]);
  const query = new URLSearchParams([
    ['size', '480x240'],
    ['scale', '2'],
    ...markers,
    ['key', key],
  ]);
  const uri = `https://maps.googleapis.com/maps/api/staticmap?${query}`;

  if (!key || markers.length === 0 || uri === failedUri) return null;
  return (
    <Image
      source={{ uri }}
      aria-label={t('detail.map')}
      onError={() => setFailedUri(uri)}
      style={MAP_FRAME}
    />
  );
}
