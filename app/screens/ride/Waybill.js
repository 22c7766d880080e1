import { useTranslation } from 'react-i18next';
import BackBar from '../../components/BackBar';
import Screen from '../../components/Screen';
import StatusBadge from '../../components/StatusBadge';
import { useRide } from '../../services/rides.service';
import MissingTrip from './detail/MissingTrip';
import WaybillSheet from './waybill/WaybillSheet';

export default function Waybill({ route: { params } }) {
  const { t } = useTranslation();
  const { ride, error } = useRide(params.id);
  return (
    <Screen>
      <BackBar title={t('waybill.title')}>{ride && <StatusBadge status={ride.status} />}</BackBar>
      {ride ? <WaybillSheet ride={ride} /> : <MissingTrip id={params.id} error={error} />}
    </Screen>
  );
}
