import { useToday } from '../services/clock.service';
import { useFormats } from '../services/language';
import ListHeading from './ListHeading';

const yearOf = (day) => day.slice(0, 4);

export default function DayHeading({ day }) {
  const date = useFormats().longDay(day);
  const isThisYear = yearOf(day) === yearOf(useToday());
  return <ListHeading>{isThisYear ? date : `${date}, ${yearOf(day)}`}</ListHeading>;
}
