import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { check } from '../../../rules/input/check';
import { newCompanyInput } from '../../../rules/input/company';
import { likelyCountry } from '../../../rules/phone';
import { findTimezone } from '../../../rules/time';
import Button from '../../components/Button';
import ErrorMessage from '../../components/ErrorMessage';
import CheckField from '../../components/form/CheckField';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import { useSetUpCompany } from '../../services/account.service';
import Welcome from '../auth/Welcome';
import TimezoneField from './TimezoneField';

const BLANK = {
  name: '',
  timezone: findTimezone(getCalendars()[0].timeZone ?? '') ?? '',
  operator: '',
  email: '',
  password: '',
  drives: false,
};

/** Where the one-time link that the server prints leads. */
export default function SetUpCompany({ route }) {
  const { t } = useTranslation();
  const setUp = useSetUpCompany();
  const token = route.params?.token;
  const form = useForm({
    initialValues: BLANK,
    read: (values) =>
      check(newCompanyInput, {
        ...values,
        country: likelyCountry(values.timezone, getLocales()[0].regionCode),
      }),
    onSubmit: (company) => setUp({ ...company, token }),
  });

  if (!token) return <Welcome title={t('auth.setup.title')} hint={t('auth.setup.needsLink')} />;
  return (
    <Welcome title={t('auth.setup.title')} hint={t('auth.setup.hint')}>
      <TextField label={t('auth.companyName')} icon="domain" kind="name" {...form.field('name')} />
      <TimezoneField {...form.field('timezone')} />
      <TextField
        label={t('auth.setup.yourName')}
        icon="account-outline"
        kind="name"
        {...form.field('operator')}
      />
      <TextField
        label={t('auth.email')}
        icon="email-outline"
        kind="email"
        autoComplete="username"
        {...form.field('email')}
      />
      <PasswordField
        isNew
        label={t('auth.password')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <CheckField
        label={t('auth.setup.drives')}
        hint={t('auth.setup.drivesHint')}
        {...form.field('drives')}
      />
      <ErrorMessage error={form.error} />
      <Button label={t('auth.setup.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </Welcome>
  );
}
