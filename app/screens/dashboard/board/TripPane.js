import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { dayOf } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Scroll from '../../../components/Scroll';
import StatusBadge from '../../../components/StatusBadge';
import { colors, space } from '../../../constants/theme';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';
import { useRide } from '../../../services/rides.service';
import MissingTrip from '../../ride/detail/MissingTrip';
import TripSheet from '../../ride/detail/TripSheet';
import KeyLegend from './KeyLegend';

function SelectedTrip({ view: { rideId, days, browse, select } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useCompany();
  const { ride, error } = useRide(rideId);
  const date = ride && dayOf(ride.pickupAt, timezone);
  return (
    <>
      <Row style={styles.bar}>
        <Row spread style={styles.title}>
          <AppText role="heading" aria-level={2} variant="heading">
            {ride ? t('ride.trip', { number: ride.number }) : t('detail.title')}
          </AppText>
          {ride && <StatusBadge status={ride.status} />}
        </Row>
        <IconButton
          icon="close"
          tone="muted"
          label={t('board.pane.close')}
          onPress={() => select('')}
        />
      </Row>
      {ride && !days.includes(date) && (
        <Button
          kind="text"
          icon="calendar-arrow-right"
          label={t('board.pane.showDay', { day: formats.day(date) })}
          onPress={() => browse({ date, filter: 'all', driver: '' })}
          style={styles.showDay}
        />
      )}
      {ride ? <TripSheet ride={ride} flush /> : <MissingTrip id={rideId} error={error} />}
    </>
  );
}

/** Trip Detail beside the table. It keeps its place when empty, so that opening a ride moves nothing. */
function TripPane({ view }) {
  const { t } = useTranslation();
  return (
    <View
      role="region"
      aria-label={t('detail.title')}
      style={[styles.pane, view.rideId && styles.filled]}
    >
      {view.rideId ? (
        <SelectedTrip key={view.rideId} view={view} />
      ) : (
        <Scroll>
          <EmptyState icon="card-text-outline" title={t('board.pane.empty')} />
          {Platform.OS === 'web' && <KeyLegend />}
        </Scroll>
      )}
    </View>
  );
}

export default memo(TripPane);

const styles = StyleSheet.create({
  pane: {
    width: '29%',
    minWidth: 360,
    maxWidth: 480,
    borderLeftWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sheet,
  },
  filled: { borderColor: colors.amber },
  bar: { columnGap: 0, paddingTop: space.page, paddingLeft: space.page, paddingRight: space.tight },
  title: { flex: 1 },
  showDay: { alignSelf: 'flex-start', marginLeft: space.small },
});
