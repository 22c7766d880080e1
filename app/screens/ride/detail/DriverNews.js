import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorMessage from '../../../components/ErrorMessage';
import OfficeNews from '../../../components/OfficeNews';
import { useIsInForeground } from '../../../device/foreground';
import { useQueue } from '../../../services/rides.service';

/** Tells the office, once for each version, that the driver has this ride in front of them. */
function useMarkSeen(ride) {
  const queue = useQueue();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const markedVersion = useRef(null);

  useEffect(() => {
    if (!isFocused || !isInForeground || ride.seenAt || markedVersion.current === ride.version)
      return;
    markedVersion.current = ride.version;
    queue.markSeen(ride);
  }, [queue, ride, isFocused, isInForeground]);
}

/** Opening the trip clears its unseen changes, but they stay on this screen to be read. */
function useChangesSinceOpening(ride) {
  const [kept, setKept] = useState({ version: ride.version, changes: ride.unseenChanges });
  if (kept.version !== ride.version) {
    const { status, ...fields } = kept.changes;
    setKept({ version: ride.version, changes: { ...fields, ...ride.unseenChanges } });
  }
  // The badge and the button already show the status, which the driver's own taps move on.
  const { status, ...fields } = kept.changes;
  return ride.status === 'cancelled' || ride.isUnsent ? fields : kept.changes;
}

export default function DriverNews({ ride }) {
  const { t } = useTranslation();
  useMarkSeen(ride);
  const changes = useChangesSinceOpening(ride);
  return (
    <>
      {ride.status === 'cancelled' && (
        <ErrorMessage error={{ message: t('errors.driver.cancelled') }} />
      )}
      <OfficeNews ride={ride} changes={changes} />
    </>
  );
}
