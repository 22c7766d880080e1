import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Row from '../../../components/Row';

/** Opens a new reservation that is filled in from this one. */
export default function Rebook({ ride: { id, dropoff } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row wrap>
      <Button
        kind="text"
        icon="repeat"
        label={t('detail.bookAgain')}
        onPress={() => navigate('Reservation', { copyOf: id })}
      />
      {dropoff && (
        <Button
          kind="text"
          icon="arrow-u-left-top"
          label={t('detail.returnTrip')}
          onPress={() => navigate('Reservation', { returnOf: id })}
        />
      )}
    </Row>
  );
}
