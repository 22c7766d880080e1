import { useTranslation } from 'react-i18next';
import useDialer from '../ride/detail/useDialer';
import SettingsRow from './SettingsRow';

/** For a driver who has no trip to call from. */
export default function CallDispatchRow({ phone }) {
  const { t } = useTranslation();
  const dialer = useDialer();
  return (
    <SettingsRow
      icon="headset"
      label={t('detail.callDispatch')}
      hint={dialer.error?.message ?? phone}
      onPress={() => dialer.run(phone)}
    />
  );
}
