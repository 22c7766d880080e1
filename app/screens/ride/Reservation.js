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
import ReservationForm from './form/ReservationForm';
import { blankValues, valuesOf } from './form/values';

/** New or Edit Reservation. The route's params hold the `id` to edit, or the `date` to start on. */
export default function Reservation({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const { ride, error } = useRide(params.id);
  const day = isDay(params.date) && params.date > today ? params.date : today;

  return (
    <Screen>
      <Row spread style={styles.bar}>
        <AppText role="heading" variant="heading">
          {t(params.id ? 'form.editTitle' : 'form.newTitle')}
        </AppText>
        <Button kind="text" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      </Row>
      {params.id && !ride ? (
        <Loading error={error} />
      ) : (
        <ReservationForm
          key={params.id}
          ride={ride}
          initialValues={ride ? valuesOf(ride, company) : blankValues(day, company)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.tight, paddingLeft: space.page, paddingRight: space.small },
});
