import { useEffect, useEffectEvent, useRef } from 'react';

/** After a save that didn't go through, shows the first section that has one of `faultyFields`. */
export default function useScrollToFault(sections, faultyFields, isSubmitting) {
  const scroller = useRef(null);
  const tops = useRef([]);

  const reveal = useEffectEvent(() => {
    const index = sections.findIndex(({ names }) => faultyFields.some((name) => names.test(name)));
    if (index >= 0) scroller.current.scrollTo({ y: tops.current[index] });
  });
  useEffect(() => {
    if (!isSubmitting) reveal();
  }, [isSubmitting]);

  const measure = (index) => (event) => {
    tops.current[index] = event.nativeEvent.layout.y;
  };
  return { scroller, measure };
}
