import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ErrorMessage from '../../../components/ErrorMessage';
import Icon from '../../../components/Icon';
import NextStatusButton from '../../../components/NextStatusButton';
import Touch from '../../../components/Touch';
import UnsentMark from '../../../components/UnsentMark';
import { radius, space } from '../../../constants/theme';
import { useCompany } from '../../../services/account.service';
import ReportDialog from './ReportDialog';
import useDialer from './useDialer';
import usePassengerContact from './usePassengerContact';

export default function DriverActions({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatchPhone } = useCompany();
  const dialer = useDialer();
  const [isReporting, setIsReporting] = useState(false);
  const contact = usePassengerContact(ride);

  const actions = [
    contact.phone
      ? { icon: 'phone', label: t('detail.callPassenger'), onPress: contact.call }
      : { icon: 'phone-off', label: t('detail.noPassengerPhone') },
    contact.phone && {
      icon: 'message-text-outline',
      label: t('trips.text'),
      onPress: contact.text,
    },
    {
      icon: 'card-text-outline',
      label: t('trips.showSign'),
      onPress: () => navigation.navigate('PickupSign', { id: ride.id }),
    },
    ride.status !== 'cancelled' && {
      icon: 'flag-outline',
      label: t('detail.report.open'),
      onPress: () => setIsReporting(true),
    },
    dispatchPhone && {
      icon: 'headset',
      label: t('detail.callDispatch'),
      onPress: () => dialer.run(dispatchPhone),
    },
  ].filter(Boolean);

  return (
    <>
      <ErrorMessage error={contact.error ?? dialer.error} />
      <UnsentMark ride={ride} />
      <View style={styles.actions}>
        {actions.map(({ icon, label, onPress }) => (
          <Touch key={icon} onPress={onPress} style={styles.action}>
            <Icon name={icon} tone={onPress ? 'amber' : 'muted'} size={26} />
            <AppText
              variant="caption"
              tone={onPress ? 'text' : 'muted'}
              centered
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touch>
        ))}
      </View>
      <NextStatusButton ride={ride} />
      {isReporting && <ReportDialog ride={ride} onClose={() => setIsReporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    gap: space.tight,
    paddingVertical: space.tight,
    borderRadius: radius.control,
  },
});
