import { useTranslation } from 'react-i18next';
import { isDay } from '../../../rules/time';
import Loading from '../../components/Loading';
import { useCompany } from '../../services/account.service';
import { useToday } from '../../services/clock.service';
import { useRide } from '../../services/rides.service';
import useRideToCopy from './form/customer/useRideToCopy';
import FormPane from './form/FormPane';
import ReservationForm from './form/ReservationForm';
import { blankValues, copyValuesOf, returnValuesOf, valuesOf } from './form/values';

// The route params that can hold a ride's id, and how each fills in the form from that ride.
const STARTS = { id: valuesOf, copyOf: copyValuesOf, returnOf: returnValuesOf };

/** Edit Reservation if the route has an `id`, else New Reservation, on its `date` if it has one. */
export default function Reservation({ route: { params = {} } }) {
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const start = Object.keys(STARTS).find((name) => params[name]);
  const { ride: found, error } = useRide(params[start]);
  const toCopy = useRideToCopy(params.id ? undefined : found);
  const ride = params.id ? found : toCopy;
  const day = isDay(params.date) && params.date > today ? params.date : today;
  const title = t(params.id ? 'form.editTitle' : 'form.newTitle');

  if (start && !ride)
    return (
      <FormPane title={title}>
        <Loading error={error} />
      </FormPane>
    );
  return (
    <ReservationForm
      key={params[start]}
      title={title}
      ride={params.id && ride}
      outward={params.returnOf && ride}
      initialValues={ride ? STARTS[start](ride, company, today) : blankValues(day, company)}
    />
  );
}
