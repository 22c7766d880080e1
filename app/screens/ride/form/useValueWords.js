import { useTranslation } from 'react-i18next';
import { cityOf } from '../../../../rules/time';
import { useFormats } from '../../../services/language';
import { useCarsQuery } from '../../../services/planning.service';
import { useMembersQuery } from '../../../services/team.service';

/** `labelOf` and `textOf` for the form's values. A plain one is its own text. */
export default function useValueWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { data: members = [] } = useMembersQuery();
  const { data: cars = [] } = useCarsQuery();
  const texts = {
    timezone: cityOf,
    pickupAt: ({ day, clock }) => day && clock && `${formats.day(day)}, ${formats.clock(clock)}`,
    serviceType: (type) => t(`ride.service.${type}`),
    driverId: (id) => members.find((it) => it.id === id)?.displayName ?? t('ride.unassigned'),
    carId: (id) => cars.find((it) => it.id === id)?.name ?? t('planning.driversUsual'),
  };
  return { labelOf: (name) => t(`form.${name}`), textOf: (name, value) => texts[name]?.(value) };
}
