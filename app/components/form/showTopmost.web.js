const inPageOrder = (a, b) =>
  a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1;

/** Scrolls to the first of those `views` that are on the screen in front, and gives it the focus. */
export default function showTopmost(views) {
  const [first] = views.filter((view) => view.offsetParent).sort(inPageOrder);
  first?.scrollIntoView({ block: 'center' });
  first?.querySelector('input, textarea, button')?.focus({ preventScroll: true });
}
