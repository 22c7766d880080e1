import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { line } from '../../locales/formats';
import { waitMinOf } from '../../rules/wait';
import { size } from '../constants/theme';
import { useFormats } from '../services/language';
import { useQueue } from '../services/rides.service';
import AppText from './AppText';
import Button from './Button';
import CostDialog from './costs/CostDialog';
import CostList from './costs/CostList';
import Dialog from './Dialog';
import useHasSettled from './useHasSettled';

/** The question before the last step, where the driver can also hand in what they paid. */
export default function CompleteTripDialog({ ride, onConfirm, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const queue = useQueue();
  const [isAdding, setIsAdding] = useState(false);
  const hasSettled = useHasSettled(isAdding);
  const waitMin = waitMinOf(ride);

  if (isAdding)
    return (
      <CostDialog
        onSubmit={(cost) => queue.addCost(ride, cost)}
        onClose={() => setIsAdding(false)}
      />
    );
  return (
    <Dialog
      isSheet
      title={t('trips.ask.complete.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('trips.ask.complete.confirm')}
            disabled={!hasSettled}
            onPress={onConfirm}
            style={[styles.wide, styles.confirm]}
          />
          <Button
            kind="text"
            label={t('trips.notYet')}
            disabled={!hasSettled}
            onPress={onClose}
            style={styles.wide}
          />
        </>
      }
    >
      <AppText tone="muted">
        {line(
          ride.passengerName,
          waitMin === null && t('times.waitUnknown'),
          waitMin > 0 && t('trips.waited', { duration: formats.duration(waitMin) }),
        )}
      </AppText>
      <CostList costs={ride.costs} onAdd={() => setIsAdding(true)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%' },
  confirm: { minHeight: size.nextStatus },
});
