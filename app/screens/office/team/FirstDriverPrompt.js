import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorMessage from '../../../components/ErrorMessage';
import useAttempt from '../../../components/useAttempt';
import { useMember } from '../../../services/account.service';
import { useDrivers, useTeamCalls } from '../../../services/team.service';

/** The two ways on for a company where nobody can be given a ride. */
export default function FirstDriverPrompt({ onAdd }) {
  const { t } = useTranslation();
  const operator = useMember();
  const { change } = useTeamCalls();
  const drive = useAttempt(() => change(operator, { drives: true }));
  if (useDrivers()?.length !== 0) return null;
  return (
    <EmptyState icon="steering" title={t('team.first.title')} hint={t('team.first.hint')}>
      <Button label={t('team.first.add')} onPress={onAdd} />
      <Button
        kind="text"
        label={t('auth.setup.drives')}
        busy={drive.isRunning}
        onPress={drive.run}
      />
      <ErrorMessage error={drive.error} />
    </EmptyState>
  );
}
