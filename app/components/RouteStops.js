import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../constants/theme';
import { openDirections } from '../services/links';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import Touch from './Touch';
import useAttempt from './useAttempt';

const DISC = 32;

/** A ride's addresses in order. Each opens the map app for directions. */
export default function RouteStops({ ride: { pickup, stops, dropoff } }) {
  const { t } = useTranslation();
  const directions = useAttempt(openDirections);
  const places = [
    { address: pickup, icon: 'navigation-variant', label: t('common.pickup') },
    ...stops.map((address, index) => ({
      address,
      icon: 'circle-medium',
      label: t('common.stop', { number: index + 1 }),
    })),
    { address: dropoff, icon: 'map-marker', label: t('common.dropoff') },
  ].filter(({ address }) => address);

  return (
    <View>
      {places.map(({ address, icon, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.joint} />}
          <Touch
            role="link"
            aria-label={t('trips.directions', { label, address: address.text })}
            onPress={() => directions.run(address)}
            style={styles.place}
          >
            <View style={styles.disc}>
              <Icon name={icon} tone="text" size={18} />
            </View>
            <Fill>
              <AppText variant="label" tone="muted">
                {label}
              </AppText>
              <AppText>{address.text}</AppText>
            </Fill>
            <Icon name="directions" />
          </Touch>
        </Fragment>
      ))}
      {directions.error && (
        <AppText role="alert" variant="small" tone="danger">
          {t('trips.noMapApp')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    borderRadius: radius.control,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  joint: {
    width: 2,
    height: 14,
    marginVertical: -5,
    marginLeft: DISC / 2 - 1,
    backgroundColor: colors.amber,
  },
});
