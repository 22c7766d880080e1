import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import IconLine from './IconLine';

export default function Party({ ride: { passengerCount, vehicleType, bookedOnline }, name }) {
  const { t } = useTranslation();
  return (
    <IconLine
      icon="account-outline"
      meaning={t('ride.field.passengerCount')}
      text={line(passengerCount, vehicleType, name, bookedOnline && t('common.bookedOnline'))}
    />
  );
}
