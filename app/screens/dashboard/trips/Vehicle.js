import { vehicleOf } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

export default function Vehicle({ ride }) {
  const vehicle = vehicleOf(ride);
  if (!vehicle) return null;
  return (
    <AppText variant="small" tone="muted">
      <Icon name="car-outline" tone="muted" size={15} /> {vehicle}
    </AppText>
  );
}
