import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Dialog from '../Dialog';
import ErrorMessage from '../ErrorMessage';

/** A short form from `useForm`, in a dialog. */
export default function FormDialog({ title, form, submitLabel, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={submitLabel ?? t('common.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <ErrorMessage error={form.error} />
    </Dialog>
  );
}
