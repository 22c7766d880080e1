import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormDialog from '../../../components/form/FormDialog';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import { useRideCalls } from '../../../services/rides.service';
import SeriesScope from '../SeriesScope';
import useRideForm from '../useRideForm';
import ReassignDialog from './ReassignDialog';
import SetStatusDialog from './SetStatusDialog';
import Standing from './Standing';

function CancelDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const { cancel } = useRideCalls();
  const form = useRideForm(ride, {
    initialValues: { following: false },
    onSubmit: (scope, { stored }) => cancel(stored, scope).then(onClose),
  });
  return (
    <FormDialog
      title={t('detail.cancel.title', { number: ride.number })}
      form={form}
      submitLabel={t('detail.cancel.confirm')}
      cancelLabel={t(form.lastTry ? 'saving.leave.confirm' : 'detail.cancel.decline')}
      onClose={onClose}
    >
      <Standing ride={ride} />
      <AppText tone="muted">
        {ride.driverId
          ? t('detail.cancel.driverTold', { name: ride.driverName })
          : t('detail.cancel.stays')}
      </AppText>
      {ride.seriesId && <SeriesScope {...form.field('following')} />}
      {form.values.following && <AppText tone="muted">{t('series.scope.cancel')}</AppText>}
    </FormDialog>
  );
}

const DIALOGS = { reassign: ReassignDialog, status: SetStatusDialog, cancel: CancelDialog };

export default function OfficeActions({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const OpenDialog = DIALOGS[open];

  return (
    <Row spread style={styles.actions}>
      <Button
        kind="primary"
        style={styles.half}
        label={t('common.edit')}
        onPress={() => navigation.navigate('Reservation', { id: ride.id })}
      />
      <Button
        kind="outline"
        style={styles.half}
        label={t(ride.driverId ? 'detail.reassign' : 'detail.assign')}
        onPress={() => setOpen('reassign')}
      />
      <Button kind="text" label={t('detail.setStatus.open')} onPress={() => setOpen('status')} />
      {ride.status !== 'cancelled' && (
        <Button
          kind="danger"
          label={t('detail.cancel.confirm')}
          onPress={() => setOpen('cancel')}
        />
      )}
      {OpenDialog && <OpenDialog ride={ride} onClose={() => setOpen(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: space.small, rowGap: space.tight },
  half: { flexGrow: 1, minWidth: '45%' },
});
