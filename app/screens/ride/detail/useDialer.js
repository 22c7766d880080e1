import { useTranslation } from 'react-i18next';
import useAttempt from '../../../components/useAttempt';
import { openDialer } from '../../../device/links';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';

/** `run(phone)` opens the dialer. Where there is none, `error` gives the number to dial by hand. */
export default function useDialer() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { country } = useCompany();
  return useAttempt((phone) =>
    openDialer(phone, country).catch(() => {
      throw new Error(t('detail.noDialer', { phone: formats.phone(phone) }));
    }),
  );
}
