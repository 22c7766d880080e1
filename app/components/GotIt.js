import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useQueue } from '../services/rides.service';
import { selectNewsCount } from '../store/driverNews';
import Button from './Button';
import useAttempt from './useAttempt';
import useHasSettled from './useHasSettled';

/** Tells the office that the driver has read the news of these trips, as they are on the screen. */
export default function GotIt({ trips, style }) {
  const { t } = useTranslation();
  const queue = useQueue();
  // News that arrives, or slides up, under a finger that is already on its way hasn't been read.
  const shown = trips.map(({ id, changedVersion }) => `${id} ${changedVersion}`);
  const hasSettled = useHasSettled(`${shown} ${useSelector(selectNewsCount)} ${useIsFocused()}`);
  const send = useAttempt(() => queue.markSeen(...trips));
  return (
    <Button
      kind="outline"
      label={t('seen.gotIt')}
      disabled={!hasSettled}
      onPress={() => send.run()}
      style={style}
    />
  );
}
