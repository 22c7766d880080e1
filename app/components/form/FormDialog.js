import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Dialog from '../Dialog';
import DiscardDialog from './DiscardDialog';
import SaveOutcome from './SaveOutcome';
import useSaveKey from './useSaveKey';

/** A short form from `useForm`, in a dialog. Escape and Back ask before dropping what was typed. */
export default function FormDialog({ title, form, submitLabel, cancelLabel, onClose, children }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  useSaveKey(() => isAsking || form.submit(), { isInDialog: true });

  const closeUnless = (mustAsk) => () => {
    if (mustAsk || form.lastTry || form.isSubmitting) setIsAsking(true);
    else onClose();
  };

  if (form.question) return form.question;
  if (isAsking)
    return <DiscardDialog form={form} onConfirm={onClose} onClose={() => setIsAsking(false)} />;
  return (
    <Dialog
      title={title}
      onClose={closeUnless(form.hasChanges)}
      notice={<SaveOutcome form={form} />}
      actions={
        <>
          <Button
            kind="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={closeUnless(false)}
          />
          <Button
            label={submitLabel ?? t('common.save')}
            busy={form.isSubmitting}
            disabled={form.mustWait}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
