import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import usePassengerContact from '../../ride/detail/usePassengerContact';

const FINDING_PASSENGER = ['on_the_way', 'waiting_at_pickup'];

/** The pinned card's lesser buttons. Call and Text join them while the passenger is being met. */
export default function TripButtons({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = usePassengerContact(ride);
  const open = (screen) => () => navigation.navigate(screen, { id: ride.id });
  const button = (label, onPress) => (
    <Button kind="outline" label={label} onPress={onPress} style={styles.button} />
  );

  return (
    <View style={styles.spaced}>
      {contact.phone !== '' && FINDING_PASSENGER.includes(ride.status) && (
        <Row wrap style={styles.spaced}>
          {button(t('detail.callPassenger'), contact.call)}
          {button(t('trips.text'), contact.text)}
        </Row>
      )}
      <ErrorMessage error={contact.error} />
      <Row wrap style={styles.spaced}>
        {button(t('trips.showSign'), open('PickupSign'))}
        {button(t('trips.details'), open('TripDetail'))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { rowGap: space.small, columnGap: space.small, alignItems: 'stretch' },
  button: { flexGrow: 1, flexBasis: 110, paddingHorizontal: space.tight, paddingVertical: 0 },
});
