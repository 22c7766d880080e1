import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useMay } from '../../services/account.service';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

/** The rows of Settings that lead to the office's screens. */
export default function OfficeSettings({ navigation }) {
  const { t } = useTranslation();
  const managesCompany = useMay('manageCompany') && Platform.OS === 'web';
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="calendar-remove-outline"
          label={t('planning.timeOff.title')}
          hint={t('planning.timeOff.hint')}
          onPress={() => navigation.navigate('TimeOff')}
        />
        {managesCompany && (
          <SettingsRow
            icon="car-outline"
            label={t('planning.cars.title')}
            hint={t('planning.cars.hint')}
            onPress={() => navigation.navigate('Cars')}
          />
        )}
      </SettingsGroup>
      {managesCompany && (
        <SettingsGroup>
          <SettingsRow
            icon="domain"
            label={t('settings.company.title')}
            hint={t('settings.company.hint')}
            onPress={() => navigation.navigate('CompanySettings')}
          />
          <SettingsRow
            icon="message-text-outline"
            label={t('messages.title')}
            onPress={() => navigation.navigate('MessageSettings')}
          />
          <SettingsRow
            icon="cash"
            label={t('rates.title')}
            onPress={() => navigation.navigate('Rates')}
          />
        </SettingsGroup>
      )}
      {Platform.OS === 'web' && (
        <SettingsGroup>
          {managesCompany && (
            <SettingsRow
              icon="file-upload-outline"
              label={t('files.import.title')}
              hint={t('files.import.hint')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
          <SettingsRow
            icon="file-download-outline"
            label={t('files.export.title')}
            hint={t('files.export.hint')}
            onPress={() => navigation.navigate('Export')}
          />
        </SettingsGroup>
      )}
    </>
  );
}
