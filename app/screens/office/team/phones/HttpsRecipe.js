import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { domainIn } from '../../../../../rules/reach';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Dialog from '../../../../components/Dialog';
import FormSection from '../../../../components/form/FormSection';
import TextField from '../../../../components/form/TextField';
import Copyable from './Copyable';

const EXAMPLE = 'dispatch.example.com';

/** The steps under "HTTPS" in docs/hosting.md, with the operator's own domain filled in. */
export default function HttpsRecipe({ reach, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const ownDomain = domainIn(typed);
  const domain = ownDomain ?? EXAMPLE;
  return (
    <Dialog
      title={t('team.https.title')}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText variant="small" tone="muted">
        {t('team.https.why')}
      </AppText>
      <AppText variant="small">{t('team.https.pointDomain')}</AppText>
      <TextField
        label={t('team.https.domain')}
        icon="web"
        kind="url"
        placeholder={EXAMPLE}
        hint={typed && !ownDomain && t('team.https.domainHint', { example: EXAMPLE })}
        value={typed}
        onChange={setTyped}
      />
      <AppText variant="small">{t('team.https.restart')}</AppText>
      <Copyable text={`PUBLIC_URL=https://${domain} TRUST_PROXY=127.0.0.1 npm start`} />
      <AppText variant="small">{t('team.https.runProxy')}</AppText>
      <Copyable text={`sudo caddy reverse-proxy --from ${domain} --to 127.0.0.1:4000`} />
      <AppText variant="small" tone="muted">
        {t('team.https.portBusy')}
      </AppText>
      {reach === 'never' && (
        <FormSection title={t('team.https.wifiTitle')}>
          <AppText variant="small">{t('team.https.wifi')}</AppText>
          <Copyable text="npm start -- --host 0.0.0.0" />
        </FormSection>
      )}
    </Dialog>
  );
}
