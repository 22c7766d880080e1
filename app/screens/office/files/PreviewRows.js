import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fromTo, line } from '../../../../locales/formats';
import { createMoneyFormats } from '../../../../locales/moneyFormats';
import { addressesOf } from '../../../../rules/places';
import AppText from '../../../components/AppText';
import FormSection from '../../../components/form/FormSection';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';

function useLinesOf() {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const { country } = useCompany();
  const priceText = ({ total, currency }) =>
    createMoneyFormats(i18n.language, country, currency).money(total);

  const rideLines = (ride) => [
    line(formats.dateTime(ride.pickupAt), ...new Set([ride.customerName, ride.passengerName])),
    fromTo(...addressesOf(ride).map(({ text }) => text)),
    line(
      t(`ride.service.${ride.serviceType}`),
      formats.duration(ride.durationMin),
      t('ride.passengers', { count: ride.passengerCount }),
      ride.vehicleType,
      ride.price && priceText(ride.price),
    ),
  ];
  const personLines = ({ name, displayName, phone, email, notes }) => [
    name ?? displayName,
    line(phone, email),
    notes,
  ];
  return (row) => (row.pickupAt ? rideLines : personLines)(row).filter(Boolean);
}

export default function PreviewRows({ rows }) {
  const { t } = useTranslation();
  const linesOf = useLinesOf();
  if (rows.length === 0) return null;
  return (
    <FormSection title={t('files.import.firstRows')}>
      {rows.map((row) => {
        const [title, ...details] = linesOf(row);
        return (
          <View key={row.row}>
            <AppText variant="small" bold>
              {line(t('files.row', { number: row.row }), title)}
            </AppText>
            <AppText variant="small" tone="muted">
              {details.join('\n')}
            </AppText>
          </View>
        );
      })}
    </FormSection>
  );
}
