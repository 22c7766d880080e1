import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { line } from '../../locales/formats';
import { colors, radius, size, space } from '../constants/theme';
import { openDirections } from '../device/links';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import Touch from './Touch';
import useAttempt from './useAttempt';

const DISC = 32;

/**
 * A ride's addresses in order. Each opens the map app for directions. `isBrief` keeps what follows
 * in sight: it cuts long addresses, and folds several stops into one row until that is pressed.
 */
export default function RouteStops({ ride: { pickup, stops, dropoff }, isBrief }) {
  const { t } = useTranslation();
  const directions = useAttempt(openDirections);
  const [isFolded, setIsFolded] = useState(isBrief);

  const place = (address, icon, label) => ({
    icon,
    label,
    text: address.text,
    action: 'directions',
    role: 'link',
    'aria-label': t('trips.directions', { label, address: address.text }),
    onPress: () => directions.run(address),
  });
  const fold = {
    icon: 'dots-vertical',
    label: t('board.stops', { count: stops.length }),
    text: line(...stops.map(({ text }) => text)),
    action: 'chevron-down',
    'aria-expanded': false,
    onPress: () => setIsFolded(false),
  };
  const stop = (address, index) =>
    place(address, 'circle-medium', t('common.stop', { number: index + 1 }));
  const rows = [
    place(pickup, 'navigation-variant', t('common.pickup')),
    ...(isFolded && stops.length > 1 ? [fold] : stops.map(stop)),
    dropoff && place(dropoff, 'map-marker', t('common.dropoff')),
  ].filter(Boolean);

  return (
    <View>
      {rows.map(({ icon, label, text, action, ...touch }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.joint} />}
          <Touch {...touch} style={styles.place}>
            <View style={styles.disc}>
              <Icon name={icon} tone="text" size={18} />
            </View>
            <Fill>
              <AppText variant="label" tone="muted">
                {label}
              </AppText>
              <AppText numberOfLines={isBrief ? 2 : undefined}>{text}</AppText>
            </Fill>
            <Icon name={action} />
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
