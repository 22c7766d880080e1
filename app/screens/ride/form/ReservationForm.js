import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Footer from '../../../components/Footer';
import LeaveGuard from '../../../components/form/LeaveGuard';
import Scroll from '../../../components/Scroll';
import { useFormats } from '../../../services/language';
import { selectIsOffline } from '../../../store/connection';
import HandoverDialog from '../HandoverDialog';
import CarFields from './CarFields';
import CustomerFields from './CustomerFields';
import OfficeFields from './OfficeFields';
import PassengerFields from './PassengerFields';
import RouteFields from './RouteFields';
import useLeaveOnceSaved from './useLeaveOnceSaved';
import useReservationForm from './useReservationForm';
import useScrollToFault from './useScrollToFault';
import WhenFields from './WhenFields';

const SECTIONS = [
  { Fields: CustomerFields, names: /^customer/ },
  { Fields: PassengerFields, names: /^(passenger|sign|bags)/ },
  { Fields: WhenFields, names: /^(pickup(Day|Clock)|duration|service)/ },
  { Fields: RouteFields, names: /^(pickup$|stops|dropoff|flight)/ },
  { Fields: CarFields, names: /^(vehicle|driver)/ },
  { Fields: OfficeFields, names: /^(reference|office)/ },
];

const RIDE_FIELDS = { pickupDay: 'pickupAt', pickupClock: 'pickupAt', driverId: 'driverName' };

export default function ReservationForm({ ride, initialValues }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOffline = useSelector(selectIsOffline);
  const { form, base, clashes, saved, handover } = useReservationForm(ride, initialValues);
  const { scroller, measure } = useScrollToFault(
    SECTIONS,
    [...form.faultyFields, ...clashes],
    form.isSubmitting,
  );
  useLeaveOnceSaved(saved);

  function field(name) {
    if (!clashes.includes(name)) return form.field(name);
    const rideField = RIDE_FIELDS[name] ?? name;
    const value =
      rideField === 'pickupAt'
        ? formats.dateTime(base.pickupAt)
        : formats.value(rideField, base[rideField]);
    return { ...form.field(name), hint: t('form.clash', { value }) };
  }

  return (
    <>
      <Scroll ref={scroller}>
        {SECTIONS.map(({ Fields }, index) => (
          <Fields key={index} form={{ ...form, field }} ride={base} onLayout={measure(index)} />
        ))}
      </Scroll>
      <Footer>
        <ErrorMessage error={form.error} />
        {(isOffline || form.error?.code === 'stale_version') && (
          <AppText variant="small" tone="muted">
            {t(isOffline ? 'form.offline' : 'form.reloaded')}
          </AppText>
        )}
        <Button
          label={t('common.save')}
          busy={form.isSubmitting || saved}
          disabled={isOffline}
          onPress={form.submit}
        />
      </Footer>
      <LeaveGuard hasChanges={form.formik.dirty && !saved} />
      {handover && <HandoverDialog {...handover} />}
    </>
  );
}
