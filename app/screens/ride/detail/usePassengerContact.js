import { useTranslation } from 'react-i18next';
import useAttempt from '../../../components/useAttempt';
import { openMessages } from '../../../device/links';
import { useCompany, useMember } from '../../../services/account.service';
import { useFormats } from '../../../services/language';
import useDialer from './useDialer';

/** A driver's `call` and `text` to the passenger, or to whoever booked if only they left a `phone`. */
export default function usePassengerContact(ride) {
  const { t } = useTranslation();
  const formats = useFormats();
  const company = useCompany();
  const { displayName } = useMember();
  const phone = ride.passengerPhone || ride.customerPhone;
  const dialer = useDialer();
  const messages = useAttempt(() => {
    const greeting = t('trips.imHere', { name: displayName, company: company.name });
    const car = [ride.vehicleType, ride.car?.plate].filter(Boolean).join(', ');
    const text = car ? `${greeting} (${car})` : greeting;
    return openMessages(phone, company.country, text).catch(() => {
      throw new Error(t('trips.noMessages', { phone: formats.phone(phone) }));
    });
  });
  return {
    phone,
    call: () => dialer.run(phone),
    text: messages.run,
    error: dialer.error ?? messages.error,
  };
}
