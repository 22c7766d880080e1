import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { HOUR } from '../../../../rules/time';
import { size, space } from '../../../constants/theme';

const HOUR_WIDTH = 96;
const LEAST_HOUR_WIDTH = 36;

/** Where the `day`'s times and a lane's rows are drawn. With `fitInto`, the day takes that width. */
export default function useScale(day, fitInto) {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const length = (day.end - day.start) / HOUR;
    const hourWidth = fitInto
      ? Math.max(LEAST_HOUR_WIDTH, fitInto / length)
      : HOUR_WIDTH * fontScale;
    const height = size.touch * Math.max(1, fontScale);
    const rowHeight = height + 2 * space.tight;
    const xOf = (time) => ((time - day.start) / HOUR) * hourWidth;
    return {
      day,
      hours: Array.from({ length: Math.ceil(length) }, (_, index) => day.start + index * HOUR),
      hourWidth,
      width: xOf(day.end),
      rowHeight,
      xOf,
      boxOf: ({ start, end, row }) => ({
        position: 'absolute',
        left: xOf(start),
        // Rides that follow each other at once still look like two.
        width: xOf(end) - xOf(start) - 1,
        top: row * rowHeight + space.tight,
        height,
      }),
    };
  }, [day, fitInto, fontScale]);
}
