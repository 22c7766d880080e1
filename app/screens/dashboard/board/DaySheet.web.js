import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { spanOfDays } from '../../../../rules/board';
import { spanOf } from '../../../../rules/span';
import { useCompany } from '../../../services/account.service';
import { useBoardFacts } from '../../../services/board.service';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { useMembersQuery } from '../../../services/team.service';
import filterName from './filterName';
import useBoardRides from './useBoardRides';

const COLUMNS = [
  'common.pickup',
  'schedule.print.passenger',
  'form.route',
  'common.driver',
  'schedule.print.notes',
];

/** Lines of text, of which the first stands out. */
const Cell = ({ lead, lines }) => (
  <td>
    <b>{lead}</b>
    {lines.filter(Boolean).map((text, index) => (
      <div key={index}>{text}</div>
    ))}
  </td>
);

function RideLine({ ride, dayStart, t, formats }) {
  const passenger = ride.passengerName || ride.customerName;
  const phone = ride.passengerPhone || ride.customerPhone;
  const stops = ride.stops.map(
    ({ text }, index) => `${t('common.stop', { number: index + 1 })}: ${text}`,
  );
  return (
    <tr className={ride.status}>
      <Cell
        lead={formats.timeBeside(ride.pickupAt, dayStart)}
        lines={[`– ${formats.timeBeside(spanOf(ride).end, ride.pickupAt)}`, `#${ride.number}`]}
      />
      <Cell
        lead={passenger}
        lines={[
          phone && formats.phone(phone),
          passenger !== ride.customerName && ride.customerName,
          line(
            t('ride.passengers', { count: ride.passengerCount }),
            ride.bags && t('ride.bags', { count: ride.bags }),
          ),
        ]}
      />
      <Cell
        lead={line(ride.flightNumber, ride.pickup.text)}
        lines={[
          ...stops,
          ride.dropoff ? `→ ${ride.dropoff.text}` : t(`ride.service.${ride.serviceType}`),
        ]}
      />
      <Cell
        lead={ride.driverName ?? t('ride.unassigned')}
        lines={[
          line(ride.car?.name, ride.car?.plate, ride.vehicleType),
          t(`ride.status.${ride.status}`),
        ]}
      />
      <Cell lines={[ride.passengerNotes]} />
    </tr>
  );
}

/** The board's whole list, for paper. A driver may be handed it, so it has nothing of the office's own. */
export default function DaySheet({ view }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const company = useCompany();
  const { data: members } = useMembersQuery();
  const { listed, loading } = useBoardRides(view, useBoardFacts());
  const { days, filter, driverId, query } = view;
  const title = query
    ? `${t('common.search')}: ${query}`
    : line(
        [...new Set([days[0], days.at(-1)])].map(formats.longDay).join(' – '),
        members?.find(({ id }) => id === driverId)?.displayName,
        filter !== 'all' && filterName(filter, t),
      );
  // Among several days, every ride needs its date.
  const dayStart = query || days.length > 1 ? 0 : spanOfDays(days, company.timezone).start;

  return (
    <section id="day-sheet">
      <style>{STYLES}</style>
      <h1>{title}</h1>
      <p>
        {line(
          company.name,
          t('schedule.rides', { count: listed.length }),
          t('schedule.print.asOf', { time: formats.dateTime(useNow()) }),
        )}
      </p>
      {(!loading.isLoaded || loading.hasMore) && <h2>{t('schedule.print.partial')}</h2>}
      <table>
        <thead>
          <tr>
            {COLUMNS.map((key) => (
              <th key={key}>{t(key)}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {listed.map((ride) => (
            <RideLine key={ride.id} {...{ ride, dayStart, t, formats }} />
          ))}
        </tbody>
      </table>
    </section>
  );
}

const STYLES = `
  #day-sheet { display: none; }
  @media print {
    @page { margin: 12mm; }
    :root { color-scheme: light; }
    html, body { height: auto; overflow: visible; background: #fff !important; }
    body > :not(#day-sheet) { display: none !important; }
    #day-sheet { display: block; color: #000; font: 9pt/1.35 system-ui, sans-serif; }
    #day-sheet h1 { margin: 0; font-size: 15pt; }
    #day-sheet h2 { font-size: 11pt; }
    #day-sheet table { width: 100%; table-layout: fixed; border-collapse: collapse; }
    #day-sheet th { text-align: left; border-bottom: 1.5pt solid; }
    #day-sheet th:nth-child(1) { width: 11%; }
    #day-sheet th:nth-child(3) { width: 29%; }
    #day-sheet td { padding: 4pt 8pt 4pt 0; vertical-align: top; border-bottom: 0.5pt solid #888; }
    #day-sheet tr { break-inside: avoid; white-space: pre-line; overflow-wrap: anywhere; }
    #day-sheet .cancelled b { text-decoration: line-through; }
  }
`;
