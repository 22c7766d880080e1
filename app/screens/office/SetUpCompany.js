import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { countryOfTimezone } from '../../../rules/country';
import { COMPANY_DEFAULTS, newCompanyInput } from '../../../rules/input/company';
import { findTimezone } from '../../../rules/time';
import Button from '../../components/Button';
import ErrorMessage from '../../components/ErrorMessage';
import CheckField from '../../components/form/CheckField';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import { useSetUpCompany } from '../../services/account.service';
import OneTimeLink from '../auth/OneTimeLink';
import CountryField from './company/CountryField';
import TimezoneField from './TimezoneField';

const deviceZone = findTimezone(getCalendars()[0].timeZone ?? '') ?? '';

const BLANK = {
  name: '',
  timezone: deviceZone,
  country: countryOfTimezone(deviceZone) ?? getLocales()[0].regionCode ?? COMPANY_DEFAULTS.country,
  operator: '',
  email: '',
  password: '',
  drives: false,
};

function CompanyForm({ token, onFailure }) {
  const { t } = useTranslation();
  const setUp = useSetUpCompany();
  const form = useForm({
    initialValues: BLANK,
    schema: newCompanyInput,
    onSubmit: (company) => setUp({ ...company, token }).catch(onFailure),
  });

  function chooseTimezone(timezone) {
    form.setValue('timezone', timezone);
    form.setValue('country', countryOfTimezone(timezone) ?? form.values.country);
  }

  return (
    <>
      <TextField label={t('auth.companyName')} icon="domain" kind="name" {...form.field('name')} />
      <TimezoneField {...form.field('timezone')} onChange={chooseTimezone} />
      <CountryField {...form.field('country')} />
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
    </>
  );
}

/** Where the one-time link that the server prints leads. */
export default function SetUpCompany() {
  const { t } = useTranslation();
  return (
    <OneTimeLink
      url="/setup/link"
      title={t('auth.setup.title')}
      hint={t('auth.setup.hint')}
      expiredHint={t('auth.setup.expiredHint')}
      Form={CompanyForm}
    />
  );
}
