import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AlertReach from '../../../components/AlertReach';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import ErrorMessage from '../../../components/ErrorMessage';
import { useFormats } from '../../../services/language';
import { useReach, useTestNoticeMutation } from '../../../services/reach.service';

/** Sends a driver a test by every way that would reach their closed app, and says how each went. */
export default function TestNoticeDialog({ member, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [send, { data, error, isLoading }] = useTestNoticeMutation();
  const reach = useReach(member.id);
  const isOutOfReach = (data?.results ?? reach)?.length === 0;
  return (
    <Dialog
      title={t('messages.test.title', { name: member.displayName })}
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label={t('common.done')} onPress={onClose} />
          {!isOutOfReach && !data && (
            <Button
              label={t('messages.test.send')}
              busy={isLoading}
              onPress={() => send(member.id)}
            />
          )}
        </>
      }
    >
      <AlertReach memberId={member.id} />
      {isOutOfReach && <AppText>{t('messages.test.noWay')}</AppText>}
      {data?.results.map(({ way, to, outcome }, index) => (
        <AppText
          key={index}
          role="status"
          tone={['sent', 'queued'].includes(outcome) ? 'text' : 'danger'}
        >
          {line(
            t(`messages.outcome.${outcome}`, { channel: t(`messages.channel.${way}`) }),
            way === 'text' ? formats.phone(to) : to,
          )}
        </AppText>
      ))}
      <ErrorMessage error={error} />
    </Dialog>
  );
}
