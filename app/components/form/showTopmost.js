import { space } from '../../constants/theme';

/** Scrolls to the highest of those `views` that are inside `scroller`. */
export default async function showTopmost(views, scroller) {
  const content = scroller?.getInnerViewRef();
  if (!content) return;
  const topOf = (view) =>
    new Promise((resolve) =>
      view.measureLayout(
        content,
        (left, top) => resolve(top),
        () => resolve(Infinity),
      ),
    );
  const top = Math.min(...(await Promise.all(views.map(topOf))));
  if (top < Infinity) scroller.scrollTo({ y: Math.max(0, top - space.page) });
}
