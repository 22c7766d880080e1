import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsRow from '../../../settings/SettingsRow';
import HttpsRecipe from './HttpsRecipe';

/** Says what the lack of an HTTPS address costs, and leads to the cure. */
export default function HttpsRow({ reach }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="lock-alert-outline"
        label={t('team.https.missing')}
        hint={t(`team.https.cost.${reach}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HttpsRecipe reach={reach} onClose={() => setIsOpen(false)} />}
    </>
  );
}
