import { useTranslation } from 'react-i18next';
import { canDrive, may } from '../../../../rules/access';
import { memberChangeInput } from '../../../../rules/input/member';
import AppText from '../../../components/AppText';
import FormDialog from '../../../components/form/FormDialog';
import useRecordForm, { typedValues } from '../../../components/form/useRecordForm';
import { useMember } from '../../../services/account.service';
import { useFleet } from '../../../services/planning.service';
import { useTeamCalls } from '../../../services/team.service';
import EndingLinks from './EndingLinks';
import MemberFields from './MemberFields';
import useUnfinishedRides from './rides/useUnfinishedRides';

const LABELS = {
  displayName: 'team.name',
  email: 'auth.email',
  phone: 'team.phone',
  role: 'team.role',
  drives: 'team.alsoDrives',
  carId: 'planning.usualCar',
};

export default function EditMemberDialog({ member, onClose }) {
  const { t } = useTranslation();
  const operator = useMember();
  const { change } = useTeamCalls();
  const count = useUnfinishedRides(member.id).rides.length;
  const { cars } = useFleet();
  const texts = {
    role: (role) => t(`common.role.${role}`),
    carId: (id) => cars.get(id)?.name ?? t('planning.picker.noCar'),
  };
  const form = useRecordForm(member, {
    urlOf: (id) => `/members/${id}`,
    valuesOf: (latest) => typedValues(latest, Object.keys(LABELS)),
    labelOf: (name) => t(LABELS[name]),
    textOf: (name, value) => texts[name]?.(value),
    schema: memberChangeInput,
    onSubmit: (_, { changes }) => change(member, changes).then(onClose),
  });
  const warnings = [
    count > 0 && !canDrive(form.values) && t('team.rides.next', { count }),
    member.id === operator.id && form.values.role !== operator.role && t('team.ownRoleWarning'),
  ];
  return (
    <FormDialog title={t('team.action.edit')} form={form} onClose={onClose}>
      <MemberFields form={form} />
      {warnings.filter(Boolean).map((warning) => (
        <AppText key={warning} variant="small" tone="amber">
          {warning}
        </AppText>
      ))}
      {may(member, 'manageTeam') && form.values.role !== 'operator' && (
        <EndingLinks operator={member} />
      )}
    </FormDialog>
  );
}
