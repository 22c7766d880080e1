import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

export default function WaybillButton({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="outline"
      icon="file-certificate-outline"
      label={t('waybill.title')}
      onPress={() => navigation.navigate('Waybill', { id: ride.id })}
    />
  );
}
