import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Dialog from '../Dialog';
import ErrorMessage from '../ErrorMessage';
import DiscardDialog from './DiscardDialog';

/** A short form from `useForm`, in a dialog. Escape and Back ask before dropping what was typed. */
export default function FormDialog({ title, form, submitLabel, onClose, children }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking) return <DiscardDialog onConfirm={onClose} onClose={() => setIsAsking(false)} />;
  return (
    <Dialog
      title={title}
      onClose={form.formik.dirty ? () => setIsAsking(true) : onClose}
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
