import { useTranslation } from 'react-i18next';
import { canDrive, isOffice, ROLES } from '../../../../rules/access';
import AppText from '../../../components/AppText';
import Choices from '../../../components/Choices';
import CheckField from '../../../components/form/CheckField';
import TextField from '../../../components/form/TextField';
import CarField, { useCarsOnOffer } from '../../ride/picker/CarField';

export default function MemberFields({ form: { field, values, submit } }) {
  const { t } = useTranslation();
  const cars = useCarsOnOffer(values.carId);
  const roles = ROLES.map((role) => ({ value: role, label: t(`common.role.${role}`) })).reverse();
  const text = (name) => ({ ...field(name), onSubmitEditing: submit });
  return (
    <>
      <TextField
        autoFocus
        label={t('team.name')}
        icon="account-outline"
        kind="name"
        {...text('displayName')}
      />
      <TextField label={t('auth.email')} icon="email-outline" kind="email" {...text('email')} />
      <TextField label={t('team.phone')} icon="phone-outline" kind="phone" {...text('phone')} />
      <AppText variant="caption" tone="muted">
        {t('team.role')}
      </AppText>
      <Choices label={t('team.role')} options={roles} {...field('role')} />
      <AppText variant="small" tone="muted">
        {t(`team.roleHint.${values.role}`)}
      </AppText>
      {isOffice(values) && (
        <CheckField
          label={t('team.alsoDrives')}
          hint={t('team.alsoDrivesHint')}
          {...field('drives')}
        />
      )}
      {canDrive(values) && cars.length > 0 && (
        <CarField
          label={t('planning.usualCar')}
          cars={cars}
          blankLabel={t('planning.picker.noCar')}
          {...field('carId')}
        />
      )}
    </>
  );
}
