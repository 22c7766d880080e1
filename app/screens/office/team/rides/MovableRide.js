import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { line } from '../../../../../locales/formats';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Row from '../../../../components/Row';
import StatusBadge from '../../../../components/StatusBadge';
import { useFormats } from '../../../../services/language';
import ReassignDialog from '../../../ride/detail/ReassignDialog';

export default memo(function MovableRide({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <Card onPress={() => setIsMoving(true)} style={styles.card}>
        <Row spread>
          <AppText bold>{formats.dateTime(ride.pickupAt)}</AppText>
          <StatusBadge status={ride.status} />
        </Row>
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {line(`#${ride.number}`, ride.customerName, ride.pickup.text)}
        </AppText>
        <AppText variant="small" tone="amber">
          {t('detail.reassign')}
        </AppText>
      </Card>
      {isMoving && <ReassignDialog ride={ride} onClose={() => setIsMoving(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: 0, marginBottom: 0 },
});
