import { createContext, useCallback, useContext, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../constants/theme';

const RevealContext = createContext(() => undefined);

/** Returns `reveal(view)`, which scrolls a view's foot into sight, as far as its top stays there. */
export const useReveal = () => useContext(RevealContext);

const boxOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) => resolve({ top, height })),
  );

async function revealIn(scroller, view) {
  const [frame, box] = await Promise.all([scroller.getNativeScrollRef(), view].map(boxOf));
  if (box.top + box.height <= frame.top + frame.height) return;
  const roomAbove = Math.max(0, frame.height - box.height - space.small);
  view.measureLayout(scroller.getInnerViewRef(), (x, y) =>
    scroller.scrollTo({ y: y - roomAbove, animated: false }),
  );
}

/** A screen's scrolling body. */
export default function Scroll({ ref, contentStyle, ...props }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current);
  const reveal = useCallback((view) => revealIn(scroller.current, view), []);
  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...props}
      />
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.page, padding: space.page, paddingTop: space.tight },
});
