import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LANGUAGES } from '../../../locales/index';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import Dialog from '../../components/Dialog';
import { useClient } from '../../services/client';
import { selectPreferences } from '../../store/preferences';
import SettingsRow from './SettingsRow';

export default function LanguageRow() {
  const { t } = useTranslation();
  const { setPreferences } = useClient();
  const chosen = useSelector((state) => selectPreferences(state).language);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const label = t('settings.language');
  const options = [
    // Each in its own words, for someone who can't read the present one.
    ...LANGUAGES.map((lng) => ({ value: lng, label: t('settings.languageName', { lng }) })),
    { value: null, label: t('settings.deviceLanguage') },
  ];

  function choose(language) {
    close();
    setPreferences({ language });
  }

  return (
    <>
      <SettingsRow
        icon="translate"
        label={label}
        value={t('settings.languageName')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button kind="text" label={t('common.cancel')} onPress={close} />}
        >
          <Choices label={label} options={options} value={chosen} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
