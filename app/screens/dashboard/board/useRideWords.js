import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { flagsOf } from '../../../../rules/attention';
import { spanOf } from '../../../../rules/overlap';
import { MINUTE } from '../../../../rules/time';
import { waitOf } from '../../../../rules/wait';
import { useFormats } from '../../../services/language';

/** What a card and a table row both say of a ride. `clash` is the number of one that it overlaps. */
export default function useRideWords(ride, facts, clash) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { start, end } = spanOf(ride);
  const wait = waitOf(ride, facts.now);

  function flagText(flag) {
    const minutesAhead = Math.ceil((start - facts.now) / MINUTE);
    const timing = ['late', 'due', 'ahead'][Math.sign(minutesAhead) + 1];
    return t(`board.flag.${flag}`, {
      clash,
      timing: t(`board.timing.${timing}`, { duration: formats.duration(Math.abs(minutesAhead)) }),
      overrun: facts.now > end && formats.duration(Math.floor((facts.now - end) / MINUTE)),
      report: ride.report && t(`ride.report.${ride.report.kind}`),
    });
  }

  const [flag, ...otherFlags] = flagsOf(ride, facts, Boolean(clash));
  return {
    time: formats.time(ride.pickupAt),
    warning: flag && line(flagText(flag), otherFlags.length > 0 && `+${otherFlags.length}`),
    waiting: wait?.running ? formats.duration(wait.minutes) : undefined,
    from: line(ride.flightNumber, ride.pickup.text),
    to: line(
      ride.stops.length > 0 && t('board.stops', { count: ride.stops.length }),
      ride.dropoff?.text ??
        line(t(`ride.service.${ride.serviceType}`), formats.duration(ride.durationMin)),
    ),
  };
}
