import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../constants/theme';
import SettingsGroup from '../../../settings/SettingsGroup';
import SettingsRow from '../../../settings/SettingsRow';
import GetAppDialog from './GetAppDialog';
import HttpsRow from './HttpsRow';
import usePhoneAddress from './usePhoneAddress';

/** How drivers get the app, and what stands in their way. */
export default function PhoneAccess() {
  const { t } = useTranslation();
  const { reach, linkTo } = usePhoneAddress();
  const [isOpen, setIsOpen] = useState(false);
  if (!reach) return null;
  return (
    <View style={styles.access}>
      <SettingsGroup>
        {reach !== 'https' && <HttpsRow reach={reach} />}
        {reach !== 'never' && (
          <SettingsRow
            icon="cellphone-arrow-down"
            label={t('team.app.title')}
            onPress={() => setIsOpen(true)}
          />
        )}
      </SettingsGroup>
      {isOpen && <GetAppDialog link={linkTo('/app/')} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  access: { marginHorizontal: space.page, marginBottom: space.medium },
});
