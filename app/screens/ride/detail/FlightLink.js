import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { flightUrl } from '../../../../rules/flightLink';
import Button from '../../../components/Button';
import useAttempt from '../../../components/useAttempt';
import { space } from '../../../constants/theme';
import { openPage } from '../../../device/links';
import { useCompany } from '../../../services/account.service';

/** Opens the ride's flight on the status page that the operator has set, if there is one. */
export default function FlightLink({ ride }) {
  const { t } = useTranslation();
  const url = flightUrl(useCompany(), ride);
  const page = useAttempt(() => openPage(url));
  if (!url) return null;
  return (
    <Button
      kind="text"
      role="link"
      icon="airplane"
      label={t('trips.flightStatus', { flightNumber: ride.flightNumber })}
      onPress={page.run}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'flex-start', paddingHorizontal: 0, marginVertical: -space.small },
});
