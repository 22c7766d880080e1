import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormFooter from '../../../components/form/FormFooter';
import FormSection from '../../../components/form/FormSection';
import Scroll from '../../../components/Scroll';
import useIsWide from '../../../components/useIsWide';
import { space } from '../../../constants/theme';
import CarFields from './CarFields';
import CustomerFields from './CustomerFields';
import FormPane from './FormPane';
import { BillingFields, OfficeNotesField } from './OfficeFields';
import PassengerFields from './PassengerFields';
import RepeatFields from './RepeatFields';
import RouteFields from './RouteFields';
import { readSeries } from './seriesValues';
import useReservationForm from './useReservationForm';
import useShowSaved from './useShowSaved';
import WhenFields from './WhenFields';

export default function ReservationForm({ title, ...start }) {
  const { t } = useTranslation();
  const form = useReservationForm(start);
  const { scroller, values, stored } = form;
  const { places = [] } = readSeries(values);
  const isWide = useIsWide();
  const billing = <BillingFields form={form} />;
  const officeNotes = <OfficeNotesField form={form} />;
  return (
    <FormPane title={title} day={values.pickupAt.day}>
      <Scroll ref={scroller} contentStyle={isWide && styles.dense}>
        <CustomerFields form={form} />
        <WhenFields form={form} />
        <RouteFields form={form} />
        <PassengerFields form={form} besideNotes={isWide && officeNotes} />
        <CarFields form={form} ride={stored} places={places} beside={isWide && billing} />
        {!isWide && (
          <FormSection title={t('form.officeOnly')}>
            {billing}
            {officeNotes}
          </FormSection>
        )}
        {values.repeat && <RepeatFields form={form} places={places} />}
      </Scroll>
      <FormFooter
        form={form}
        submitLabel={places.length > 1 ? t('series.save', { count: places.length }) : undefined}
        onSaved={useShowSaved()}
      />
    </FormPane>
  );
}

const styles = StyleSheet.create({
  dense: { gap: space.small, paddingTop: 0, paddingBottom: 0 },
});
