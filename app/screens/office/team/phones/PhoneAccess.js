import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../constants/theme';
import SettingsGroup from '../../../settings/SettingsGroup';
import SettingsRow from '../../../settings/SettingsRow';
import GetAppDialog from './GetAppDialog';
import HttpsRecipe from './HttpsRecipe';
import usePhoneAddress from './usePhoneAddress';

/** How drivers get the app, and what stands in their way. */
export default function PhoneAccess() {
  const { t } = useTranslation();
  const { reach, linkTo } = usePhoneAddress();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  if (!reach) return null;
  return (
    <View style={styles.access}>
      <SettingsGroup>
        {reach !== 'https' && (
          <SettingsRow
            icon="lock-alert-outline"
            label={t('team.https.missing')}
            hint={t(`team.https.cost.${reach}`)}
            onPress={() => setDialog('https')}
          />
        )}
        {reach !== 'never' && (
          <SettingsRow
            icon="cellphone-arrow-down"
            label={t('team.app.title')}
            onPress={() => setDialog('app')}
          />
        )}
      </SettingsGroup>
      {dialog === 'https' && <HttpsRecipe reach={reach} onClose={close} />}
      {dialog === 'app' && <GetAppDialog link={linkTo('/app/')} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  access: { marginHorizontal: space.page, marginBottom: space.medium },
});
