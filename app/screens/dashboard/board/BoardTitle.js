import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import LiveBadge from '../../../components/LiveBadge';
import Row from '../../../components/Row';

export default function BoardTitle() {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText role="heading" variant="title">
        {t('board.title')}
      </AppText>
      <LiveBadge />
    </Row>
  );
}
