import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { errorText } from '../../services/language';
import { useDrivers, useMembersQuery } from '../../services/team.service';

/** Why a list of drivers has none in it. */
export default function NoDriversHint() {
  const { t } = useTranslation();
  const { error } = useMembersQuery();
  const drivers = useDrivers();
  if (drivers?.length > 0) return null;
  return (
    <AppText variant="small" tone="muted">
      {error ? errorText(error) : t(drivers ? 'form.noDrivers' : 'common.loading')}
    </AppText>
  );
}
