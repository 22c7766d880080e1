import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { matchesTerms, termsOf, wordsOf } from '../../../../rules/search';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import ErrorMessage from '../../../components/ErrorMessage';
import Option from '../../../components/form/Option';
import TextField from '../../../components/form/TextField';
import Touch from '../../../components/Touch';
import useAttempt from '../../../components/useAttempt';
import useIsWide from '../../../components/useIsWide';
import { useRideCalls } from '../../../services/rides.service';
import HandoverDialog, { needsHandover } from '../HandoverDialog';
import NoDriversHint from '../NoDriversHint';
import useDriverOptions from '../useDriverOptions';

/** One tap on a name gives the ride to that driver. */
export default function ReassignDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const { edit } = useRideCalls();
  const hasKeyboard = useIsWide();
  const [query, setQuery] = useState('');
  const [handover, setHandover] = useState(null);
  const save = (changes) => edit(ride, changes).then(onClose);
  const assign = useAttempt(save);
  const terms = termsOf(query);
  const options = useDriverOptions(ride).filter(
    ({ value, label }) => value !== (ride.driverId ?? '') && matchesTerms(wordsOf(label), terms),
  );

  if (handover)
    return (
      <HandoverDialog onConfirm={(pickup) => save({ ...handover, pickup })} onClose={onClose} />
    );

  const choose = (driverId) =>
    (needsHandover(ride, driverId) ? setHandover : assign.run)({ driverId });
  return (
    <Dialog
      title={t('detail.driverFor', { number: ride.number })}
      scrolls={false}
      onClose={onClose}
      actions={<Button kind="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <TextField
        label={t('detail.searchDrivers')}
        icon="magnify"
        kind="name"
        autoFocus={hasKeyboard}
        value={query}
        onChange={setQuery}
      />
      <FlatList
        data={options}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => (
          <Touch disabled={assign.isRunning} onPress={() => choose(item.value)}>
            <Option option={item} />
          </Touch>
        )}
        ListFooterComponent={<NoDriversHint />}
      />
      <ErrorMessage error={assign.error} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, height: 300 },
});
