import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../locales/index';
import Button from '../../components/Button';
import { useClient } from '../../services/client';

/** Each other language, in its own words. */
export default function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const { setPreferences } = useClient();
  return LANGUAGES.filter((language) => language !== i18n.language).map((language) => (
    <Button
      key={language}
      kind="text"
      icon="translate"
      label={t('settings.languageName', { lng: language })}
      onPress={() => setPreferences({ language })}
    />
  ));
}
