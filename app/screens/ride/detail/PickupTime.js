import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { line } from '../../../../locales/formats';
import { waitBetweenDriversOf } from '../../../../rules/wait';
import AppText from '../../../components/AppText';
import HourlyClock from '../../../components/HourlyClock';
import Row from '../../../components/Row';
import WaitClock from '../../../components/WaitClock';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';

export default function PickupTime({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { pickupAt, durationMin } = ride;
  const betweenDrivers = waitBetweenDriversOf(ride, useNow());
  return (
    <View>
      <Row spread>
        <AppText variant="title">{formats.time(pickupAt)}</AppText>
        <WaitClock ride={ride} />
      </Row>
      <AppText variant="small" tone="muted">
        {line(
          formats.date(pickupAt),
          formats.zone(pickupAt),
          t('detail.about', { duration: formats.duration(durationMin) }),
          ride.carInGroup
            ? t('series.carInGroup', ride.carInGroup)
            : ride.seriesId && t('series.repeats'),
        )}
      </AppText>
      {betweenDrivers > 0 && (
        <AppText variant="small" tone="amber">
          {t('times.waitBetweenDrivers', { duration: formats.duration(betweenDrivers) })}
        </AppText>
      )}
      <HourlyClock ride={ride} />
    </View>
  );
}
