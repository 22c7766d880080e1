import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { mapPinsOf } from '../../../../rules/places';
import { HAS_MAP_KEY } from '../../../constants/config';
import { MAP_FRAME, pinColorOf } from './mapLook';

const LEAST_DEGREES = 0.01;
const ROOM_AROUND_PINS = 1.6;

function spanOf(degrees) {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max(LEAST_DEGREES, (most - least) * ROOM_AROUND_PINS)];
}

/** A ride's stops and its driver's last tapped position, where any of those is known. */
export default function TripMap({ ride }) {
  const { t } = useTranslation();
  const pins = mapPinsOf(ride);
  // Mounting the map in a build without a key crashes the app.
  if (!HAS_MAP_KEY || pins.length === 0) return null;

  const [latitude, latitudeDelta] = spanOf(pins.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = spanOf(pins.map(({ lng }) => lng));
  return (
    <View aria-label={t('detail.map')} style={MAP_FRAME}>
      <MapView
        provider={PROVIDER_GOOGLE}
        region={{ latitude, longitude, latitudeDelta, longitudeDelta }}
        userInterfaceStyle="dark"
        // A drag belongs to the screen that the map scrolls with.
        scrollEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {pins.map((pin) => (
          <Marker
            key={`${pin.kind} ${pin.number}`}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            title={t(`common.${pin.kind}`, { number: pin.number })}
            pinColor={pinColorOf(pin)}
          />
        ))}
      </MapView>
    </View>
  );
}
