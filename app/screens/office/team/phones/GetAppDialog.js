import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Dialog from '../../../../components/Dialog';
import Copyable from './Copyable';
import QrCode from './QrCode';

export default function GetAppDialog({ link, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('team.app.title')}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText variant="small">{t('team.app.open')}</AppText>
      <QrCode link={link} />
      <Copyable text={link} />
      <AppText variant="small">{t('team.app.addToHome')}</AppText>
      <AppText variant="small">{t('team.app.signIn')}</AppText>
    </Dialog>
  );
}
