import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { awaitsDriver } from '../../../../rules/ride/seen';
import { isInFront } from '../../../device/foreground';
import { useQueue } from '../../../services/rides.service';

/**
 * A driver who opens a trip has seen it as it then stood. Gives that copy, until the office changes
 * the trip again. The route's `unasked` says that the screen came up by itself.
 */
export default function useSeenOnOpening(ride, isOwn) {
  const queue = useQueue();
  const isUnasked = useRoute().params?.unasked;
  const isFocused = useIsFocused();
  const [opened] = useState(() => (isOwn && isFocused && isInFront() && !isUnasked ? ride : null));

  useEffect(() => {
    if (opened && awaitsDriver(opened)) queue.markSeen(opened);
  }, [queue, opened]);

  return opened?.changedVersion === ride.changedVersion ? opened : null;
}
