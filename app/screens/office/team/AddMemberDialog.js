import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { check } from '../../../../rules/input/check';
import { newMemberInput } from '../../../../rules/input/member';
import FormDialog from '../../../components/form/FormDialog';
import PasswordField from '../../../components/form/PasswordField';
import useForm from '../../../components/form/useForm';
import { useTeamCalls } from '../../../services/team.service';
import MemberFields from './MemberFields';
import LinkDialog from './phones/LinkDialog';

const BLANK = {
  displayName: '',
  email: '',
  phone: '',
  role: 'driver',
  drives: false,
  password: '',
};

/** A member who is given no password gets a link straight away, to choose their own. */
export default function AddMemberDialog({ onAdded, onClose }) {
  const { t } = useTranslation();
  const { add } = useTeamCalls();
  const [invited, setInvited] = useState(null);
  const form = useForm({
    initialValues: BLANK,
    read: (values) => check(newMemberInput, { ...values, password: values.password || null }),
    async onSubmit(login) {
      const member = await add(login);
      onAdded(member.id);
      if (login.password) onClose();
      else setInvited(member);
    },
  });

  if (invited) return <LinkDialog member={invited} onClose={onClose} />;
  return (
    <FormDialog title={t('team.add')} form={form} onClose={onClose}>
      <MemberFields form={form} />
      <PasswordField
        isNew
        label={t('team.firstPassword')}
        hint={!form.values.password && t('team.firstPasswordHint')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormDialog>
  );
}
