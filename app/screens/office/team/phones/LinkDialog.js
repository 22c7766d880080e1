import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Dialog from '../../../../components/Dialog';
import ErrorMessage from '../../../../components/ErrorMessage';
import Loading from '../../../../components/Loading';
import { useFormats } from '../../../../services/language';
import { useNewLinkQuery } from '../../../../services/team.service';
import Copyable from './Copyable';
import HttpsRecipe from './HttpsRecipe';
import QrCode from './QrCode';
import usePhoneAddress from './usePhoneAddress';

/** A single-use link where the member chooses a password. It has a QR code if a phone can open it. */
export default function LinkDialog({ member, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { reach, linkTo } = usePhoneAddress();
  const { data, error, refetch } = useNewLinkQuery(member.id, { refetchOnReconnect: false });
  const [showsRecipe, setShowsRecipe] = useState(false);
  const link = data && reach && linkTo(data.path);
  const isLocal = reach === 'never';

  if (showsRecipe) return <HttpsRecipe reach={reach} onClose={() => setShowsRecipe(false)} />;
  return (
    <Dialog
      title={t('team.link.title', { name: member.displayName })}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      {link && (
        <>
          <AppText tone="muted">{t(isLocal ? 'team.link.onlyHere' : 'team.link.hint')}</AppText>
          {isLocal ? (
            <Button
              kind="outline"
              label={t('team.https.title')}
              onPress={() => setShowsRecipe(true)}
            />
          ) : (
            <QrCode link={link} />
          )}
          <Copyable text={link} />
          <AppText variant="small" tone="muted">
            {t('team.link.expires', { time: formats.dateTime(data.expiresAt) })}
          </AppText>
        </>
      )}
      {!link && !error && <Loading />}
      <ErrorMessage error={error} />
      {error && <Button kind="outline" label={t('common.tryAgain')} onPress={() => refetch()} />}
    </Dialog>
  );
}
