import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { instantsOfSameClock } from '../../../../rules/ride/doubts';
import AppText from '../../../components/AppText';
import Choices from '../../../components/Choices';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';

/** Asks about a pickup time that has `doubts`, and confirms with the instant that was meant. */
export default function PickupQuestion({ pickupAt, doubts, outward, onConfirm, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [meant, setMeant] = useState(pickupAt);
  const options = instantsOfSameClock(pickupAt, useCompany().timezone).map((value, index) => ({
    value,
    label: t(index ? 'form.doubt.second' : 'form.doubt.first', { zone: formats.zone(value) }),
  }));
  const time = outward && formats.dateTime(outward.pickupAt);
  return (
    <ConfirmDialog
      title={t('form.doubt.title')}
      message={doubts.map((doubt) => t(`form.doubt.${doubt}`, { time })).join(' ')}
      confirmLabel={t('form.doubt.confirm')}
      declineLabel={t('common.discard.decline')}
      onConfirm={() => onConfirm(meant)}
      onClose={onClose}
    >
      <AppText tone="amber" bold>
        {formats.dateTime(pickupAt)}
      </AppText>
      {options.length > 1 && (
        <Choices label={t('form.pickupAt')} options={options} value={meant} onChange={setMeant} />
      )}
    </ConfirmDialog>
  );
}
