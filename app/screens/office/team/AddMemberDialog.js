import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { check } from '../../../../rules/input/check';
import { newMemberInput } from '../../../../rules/input/member';
import FormDialog from '../../../components/form/FormDialog';
import PasswordField from '../../../components/form/PasswordField';
import useForm from '../../../components/form/useForm';
import { useLatest } from '../../../services/latest';
import { useMembersQuery, useTeamCalls } from '../../../services/team.service';
import MemberFields from './MemberFields';
import LinkDialog from './phones/LinkDialog';

const BLANK = {
  displayName: '',
  email: '',
  phone: '',
  role: 'driver',
  drives: false,
  carId: '',
  password: '',
};

const read = (values) => check(newMemberInput, { ...values, password: values.password || null });

/** A member who is given no password gets a link straight away, to choose their own. */
export default function AddMemberDialog({ onAdded, onClose }) {
  const { t } = useTranslation();
  const { add, change } = useTeamCalls();
  const latest = useLatest();
  const [team] = useState(useMembersQuery().data);
  const [invited, setInvited] = useState(null);
  const form = useForm({
    initialValues: BLANK,
    read,
    // A new login has no id to find it by, but no other can have its email.
    async load({ unanswered }) {
      if (unanswered.length === 0 || !team) return null;
      const emails = unanswered.map((values) => read(values).value.email);
      const isOurs = ({ id, email }) => emails.includes(email) && !team.some((it) => it.id === id);
      return { stored: (await latest('/members')).members.find(isOurs) };
    },
    async onSubmit({ password, ...details }, { stored }) {
      const login = { ...details, ...(password && { password }) };
      const member = await (stored ? change(stored, login) : add(login));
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
