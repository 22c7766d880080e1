import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import ErrorMessage from './ErrorMessage';
import useAttempt from './useAttempt';

/** Asks before `onConfirm`, and closes once that has succeeded. A failure is shown in place. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  declineLabel,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const confirm = useAttempt(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            kind="text"
            label={declineLabel ?? t('common.cancel')}
            disabled={disabled}
            onPress={onClose}
          />
          <Button
            label={confirmLabel}
            busy={confirm.isRunning}
            disabled={disabled}
            onPress={confirm.run}
          />
        </>
      }
    >
      {children}
      <AppText tone="muted">{message}</AppText>
      <ErrorMessage error={confirm.error} />
    </Dialog>
  );
}
