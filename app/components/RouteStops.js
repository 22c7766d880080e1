import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { line } from '../../locales/formats';
import { hasLeftPickup } from '../../rules/ride/legs';
import { nextStopOf } from '../../rules/ride/stops';
import { isFinished } from '../../rules/status';
import { openDirections } from '../device/links';
import { useFormats } from '../services/language';
import AppText from './AppText';
import RoutePlace from './RoutePlace';
import useAttempt from './useAttempt';

/**
 * A ride's addresses in order. Each opens the map app for directions. `tickFor(index, what)` may make
 * a stop's disc a control. `isBrief` keeps what follows in sight: it cuts long addresses, and folds
 * all stops but the next into one row until that is pressed.
 */
export default function RouteStops({ ride, tickFor, isBrief }) {
  const { pickup, handoverAddress, stops, stopTimes, dropoff } = ride;
  const { t } = useTranslation();
  const formats = useFormats();
  const directions = useAttempt(openDirections);
  const [isFolded, setIsFolded] = useState(isBrief);
  const isAboard = ride.status === 'in_progress';
  const next = isAboard && stops.length > 0 ? nextStopOf(ride) : null;

  const place = (address, icon, label, isNext) => ({
    key: label,
    icon,
    label: line(label, isNext && t('times.stop.next')),
    text: address.text,
    isNext,
    action: 'directions',
    role: 'link',
    'aria-label': t('trips.directions', { label, address: address.text }),
    onPress: () => directions.run(address),
  });

  const stopRows = stops.map((address, index) => {
    const name = t('common.stop', { number: index + 1 });
    const at = stopTimes[index];
    const label = line(name, at && formats.timeBeside(at, ride.pickupAt));
    return {
      ...place(address, 'circle-medium', label, index === next),
      key: name,
      isReached: Boolean(at),
      tick: tickFor?.(index, line(name, address.text)),
    };
  });
  const reached = stopTimes.filter(Boolean).length;
  const later = stops.filter((_, index) => index !== next && !stopTimes[index]);
  const fold = {
    key: 'fold',
    icon: 'dots-vertical',
    label:
      later.length === 0
        ? t('times.stop.progress', { reached, total: stops.length })
        : t(later.length < stops.length ? 'times.stop.more' : 'board.stops', {
            count: later.length,
          }),
    text: line(...later.map(({ text }) => text)),
    action: 'chevron-down',
    'aria-expanded': false,
    onPress: () => setIsFolded(false),
  };

  const meeting = { key: 'meeting', icon: 'swap-horizontal', label: t('times.handover.place') };
  const meetingRow = handoverAddress
    ? place(handoverAddress, meeting.icon, meeting.label, !isAboard && !isFinished(ride))
    : { ...meeting, text: t('times.handover.noPlace') };
  const wasHandedOver = hasLeftPickup(ride);
  const isShort = isFolded && stops.length > 1;
  const shownStops = isShort ? [stopRows[next], fold] : stopRows;
  const handedOverAt = ride.legs.at(-1)?.endedAt;
  const meetingPlace = isShort ? 0 : stopTimes.findLastIndex((at) => at && at <= handedOverAt) + 1;
  const rows = [
    !(wasHandedOver && isBrief) && place(pickup, 'navigation-variant', t('common.pickup')),
    ...shownStops.slice(0, meetingPlace),
    wasHandedOver && meetingRow,
    ...shownStops.slice(meetingPlace),
    dropoff && place(dropoff, 'map-marker', t('common.dropoff'), next === stops.length),
  ].filter(Boolean);

  return (
    <View>
      {rows.map(({ key, ...row }, index) => (
        <RoutePlace key={key} {...row} isFirst={index === 0} isBrief={isBrief} />
      ))}
      {directions.error && (
        <AppText role="alert" variant="small" tone="danger">
          {t('trips.noMapApp')}
        </AppText>
      )}
    </View>
  );
}
