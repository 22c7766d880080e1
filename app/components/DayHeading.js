import { useFormats } from '../services/language';
import ListHeading from './ListHeading';

export default function DayHeading({ day }) {
  return <ListHeading>{useFormats().longDay(day)}</ListHeading>;
}
