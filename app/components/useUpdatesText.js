import { useTranslation } from 'react-i18next';

const WHAT = {
  status: ({ newStatus }, t) => t(`ride.status.${newStatus}`),
  report: ({ kind }, t) => t(`ride.report.${kind}`),
  stops: ({ text }) => text,
  costs: ({ kind }, t) => t(`costs.kind.${kind}`),
};

/** Items from a driver's queue in words: “On The Way” at 5:10 PM, “Breakdown” at 5:30 PM. */
export default function useUpdatesText(items, formats) {
  const { t } = useTranslation();
  return items
    .map((item) =>
      t('trips.attempt', { what: WHAT[item.type](item, t), time: formats.time(item.at) }),
    )
    .join(', ');
}
