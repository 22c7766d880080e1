import { useTranslation } from 'react-i18next';
import { line } from '../../locales/formats';
import { reportName } from '../../locales/reportText';
import { useFormats } from '../services/language';
import useMoneyFormats from './costs/useMoneyFormats';

const SENT_AS = { report: 'report', stops: 'stop', costs: 'cost' };

/** An item of a driver's queue, in the shape that a log entry gives it. */
export const sentOf = (item) =>
  item.type === 'status' ? { status: item.newStatus } : { [SENT_AS[item.type]]: item };

/** Puts in words what a driver sent: a `status`, a `report`, a `stop` or a `cost`. */
export default function useSentText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const formatsIn = useMoneyFormats();
  return ({ status, report, stop, cost }) => {
    if (report) return line(reportName(report, t, formats), report.note);
    if (stop) {
      const words = stop.reached ? 'times.stop.ticked' : 'times.stop.unticked';
      return line(t(words, { number: stop.index + 1 }), stop.text);
    }
    if (!cost) return t(`ride.status.${status}`);
    const amount = formatsIn(cost.currency).money(cost.amount);
    return line(`${t(`costs.kind.${cost.kind}`)} ${amount}`, cost.note);
  };
}
