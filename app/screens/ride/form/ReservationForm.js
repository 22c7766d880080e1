import FormFooter from '../../../components/form/FormFooter';
import Scroll from '../../../components/Scroll';
import CarFields from './CarFields';
import CustomerFields from './CustomerFields';
import OfficeFields from './OfficeFields';
import PassengerFields from './PassengerFields';
import RouteFields from './RouteFields';
import useReservationForm from './useReservationForm';
import useShowSaved from './useShowSaved';
import WhenFields from './WhenFields';

export default function ReservationForm(start) {
  const form = useReservationForm(start);
  const { scroller } = form;
  return (
    <>
      <Scroll ref={scroller}>
        <CustomerFields form={form} ride={form.stored} />
        <PassengerFields form={form} />
        <WhenFields form={form} />
        <RouteFields form={form} />
        <CarFields form={form} ride={form.stored} />
        <OfficeFields form={form} />
      </Scroll>
      <FormFooter form={form} onSaved={useShowSaved()} />
    </>
  );
}
