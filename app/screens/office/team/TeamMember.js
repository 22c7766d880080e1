import { useTranslation } from 'react-i18next';
import BackBar from '../../../components/BackBar';
import Screen from '../../../components/Screen';
import MemberSheet from './MemberSheet';

/** One member on a screen of their own, where there is no room beside the list. */
export default function TeamMember({ route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackBar title={t('team.member')} />
      <MemberSheet id={route.params.id} />
    </Screen>
  );
}
