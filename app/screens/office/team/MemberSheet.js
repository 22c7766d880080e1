import { useTranslation } from 'react-i18next';
import { may } from '../../../../rules/access';
import AlertReach from '../../../components/AlertReach';
import EmptyState from '../../../components/EmptyState';
import Loading from '../../../components/Loading';
import Scroll from '../../../components/Scroll';
import { useFormats } from '../../../services/language';
import { useMembersQuery } from '../../../services/team.service';
import Identity from '../../settings/Identity';
import MemberActions from './MemberActions';
import UnfinishedRides from './rides/UnfinishedRides';
import useMemberText from './useMemberText';

function MemberIdentity({ member }) {
  const formats = useFormats();
  const { role, standing } = useMemberText(member);
  return (
    <Identity
      name={member.displayName}
      details={[role, member.email, formats.phone(member.phone), standing]}
    />
  );
}

/** Stays up after the member is removed, so that the rides they leave can still be moved. */
export default function MemberSheet({ id }) {
  const { t } = useTranslation();
  const { data: members, error, refetch } = useMembersQuery();
  if (!members) return <Loading error={error} onRetry={refetch} />;
  const member = members.find((listed) => listed.id === id);
  const drives = may(member, 'drive');
  return (
    // The key scrolls back to the top, where rides go once they are left without a driver.
    <Scroll key={drives}>
      {member ? (
        <MemberIdentity member={member} />
      ) : (
        <EmptyState icon="account-off-outline" title={t('team.gone')} />
      )}
      {drives && <AlertReach memberId={id} />}
      {!drives && <UnfinishedRides isStranded driverId={id} />}
      {member && <MemberActions member={member} />}
      {drives && <UnfinishedRides driverId={id} />}
    </Scroll>
  );
}
