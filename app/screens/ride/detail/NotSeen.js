import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { mustBeTold, uninformedOf, unseenKindOf } from '../../../../rules/attention';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import ErrorMessage from '../../../components/ErrorMessage';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import useAttempt from '../../../components/useAttempt';
import useHasSettled from '../../../components/useHasSettled';
import { useMember } from '../../../services/account.service';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { useReach } from '../../../services/reach.service';
import { useRideCalls } from '../../../services/rides.service';
import { useMembersQuery } from '../../../services/team.service';
import useDialer from './useDialer';
import useDriverText from './useDriverText';

function Uninformed({ ride, driver: { id, name }, urgent }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const phone = useMembersQuery().data?.find((member) => member.id === id)?.phone;
  const dialer = useDialer();
  const text = useDriverText(ride, id, phone);
  const isTexted = useReach(id)?.includes('text');
  const told = useAttempt(useRideCalls().told);
  const hasSettled = useHasSettled(`${ride.changedVersion} ${ride.seenAt} ${ride.untold}`);
  const what = t(id === ride.driverId ? `board.flag.${unseenKindOf(ride)}` : 'seen.lost');
  return (
    <Callout urgent={urgent}>
      <Row>
        <Fill>
          <AppText bold>{t('seen.untold', { name })}</AppText>
          <AppText variant="small">{line(what, phone && formats.phone(phone))}</AppText>
        </Fill>
        {phone ? (
          <IconButton
            icon="phone"
            tone="amber"
            label={t('seen.call', { name })}
            onPress={() => dialer.run(phone)}
          />
        ) : null}
      </Row>
      <Row wrap>
        <Button
          kind="outline"
          label={t('seen.told')}
          disabled={told.isRunning || !hasSettled}
          onPress={() => told.run(ride, id)}
        />
        {!isTexted && <Button kind="outline" label={t('seen.text')} onPress={() => text.run()} />}
      </Row>
      {text.copied && (
        <AppText role="status" variant="small" selectable>
          {t('seen.copied', { name })}{' '}
          <AppText variant="small" tone="muted">
            {text.copied}
          </AppText>
        </AppText>
      )}
      <ErrorMessage error={told.error ?? dialer.error ?? text.error} />
    </Callout>
  );
}

/** For the office: each driver, former ones too, who doesn't know how the ride now stands. */
export default function NotSeen({ ride }) {
  const now = useNow();
  const member = useMember();
  return uninformedOf(ride, now)
    .filter(({ id }) => id !== member.id)
    .map((driver) => (
      <Uninformed
        key={driver.id}
        ride={ride}
        driver={driver}
        urgent={mustBeTold(driver, ride, now)}
      />
    ));
}
