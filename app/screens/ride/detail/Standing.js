import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';

/** A ride's live status and driver, for a dialog that covers them. */
export default function Standing({ ride }) {
  const { t } = useTranslation();
  return (
    <Row>
      <StatusBadge status={ride.status} />
      <Fill>
        <AppText variant="small" numberOfLines={1}>
          {ride.driverName || t('ride.unassigned')}
        </AppText>
      </Fill>
    </Row>
  );
}
