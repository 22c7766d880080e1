import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import { useFormats } from '../../../services/language';

export default function Erased({ ride }) {
  const { t } = useTranslation();
  const { fullDate } = useFormats();
  return (
    <Callout>
      <AppText>{t('customers.erase.done', { date: fullDate(ride.erasedAt) })}</AppText>
    </Callout>
  );
}
