import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isDay } from '../../../rules/time';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Loading from '../../components/Loading';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { space } from '../../constants/theme';
import { useCompany } from '../../services/account.service';
import { useToday } from '../../services/clock.service';
import { useRide } from '../../services/rides.service';
import useRideToCopy from './form/customer/useRideToCopy';
import ReservationForm from './form/ReservationForm';
import { blankValues, copyValuesOf, returnValuesOf, valuesOf } from './form/values';

// The route params that can hold a ride's id, and how each fills in the form from that ride.
const STARTS = { id: valuesOf, copyOf: copyValuesOf, returnOf: returnValuesOf };

/** Edit Reservation if the route has an `id`, else New Reservation, on its `date` if it has one. */
export default function Reservation({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const start = Object.keys(STARTS).find((name) => params[name]);
  const { ride: found, error } = useRide(params[start]);
  const toCopy = useRideToCopy(params.id ? undefined : found);
  const ride = params.id ? found : toCopy;
  const day = isDay(params.date) && params.date > today ? params.date : today;

  return (
    <Screen>
      <Row spread style={styles.bar}>
        <AppText role="heading" variant="heading">
          {t(params.id ? 'form.editTitle' : 'form.newTitle')}
        </AppText>
        <Button kind="text" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      </Row>
      {start && !ride ? (
        <Loading error={error} />
      ) : (
        <ReservationForm
          key={params[start]}
          ride={params.id && ride}
          outward={params.returnOf && ride}
          initialValues={ride ? STARTS[start](ride, company, today) : blankValues(day, company)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.tight, paddingLeft: space.page, paddingRight: space.small },
});
