import { useEffect, useEffectEvent, useRef } from 'react';

// A hand that wobbles less than this, in pixels, meant a click.
const LEAST_DRAG = 6;
const EDGE = 28;
const PIXELS_PER_FRAME = 10;
// The way to the first lane crosses the top edge, so scrolling waits for the pointer to linger.
const LINGER_MS = 350;

const laneAt = ({ clientX, clientY }) =>
  document.elementFromPoint(clientX, clientY)?.closest('[data-lane]')?.dataset.lane;

function edgeAt(scroller, { clientY }) {
  const { top, bottom } = scroller.getBoundingClientRect();
  if (clientY > bottom - EDGE) return 1;
  return clientY >= top && clientY < top + EDGE ? -1 : 0;
}

/** Follows one press of the mouse on a ride, and calls `report` with what becomes of it. */
function followPress(press, scroller, report, signal) {
  const finished = new AbortController();
  signal.addEventListener('abort', () => finished.abort(), { signal: finished.signal });
  const listen = (type, listener) =>
    window.addEventListener(type, listener, { capture: true, signal: finished.signal });
  let pointer = null;
  let isCancelled = false;
  let awayAt = performance.now();

  function scrollAtEdges(time) {
    if (finished.signal.aborted || isCancelled) return;
    const direction = edgeAt(scroller, pointer);
    if (direction === 0) awayAt = time;
    else if (time - awayAt > LINGER_MS) scroller.scrollTop += direction * PIXELS_PER_FRAME;
    report('over', laneAt(pointer));
    requestAnimationFrame(scrollAtEdges);
  }

  function cancel() {
    isCancelled = true;
    if (pointer) report('cancel');
  }

  listen('pointermove', (move) => {
    const distance = Math.hypot(move.clientX - press.clientX, move.clientY - press.clientY);
    if (!pointer && (distance < LEAST_DRAG || isCancelled)) return;
    if (!pointer) {
      report('start');
      requestAnimationFrame(scrollAtEdges);
    }
    pointer = move;
  });
  listen('keydown', (event) => {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    cancel();
  });
  listen('pointercancel', () => {
    cancel();
    finished.abort();
  });
  // A drag that ends on its own ride is no click on it.
  listen('click', (click) => pointer && click.stopPropagation());
  listen('pointerup', (release) => {
    if (pointer && !isCancelled) report('drop', laneAt(release));
    isCancelled = true;
    setTimeout(() => finished.abort());
  });
}

/** Lets a mouse drag each `data-ride` in the frame to a `data-lane`. `picking` is from `usePickedRide`. */
export default function useDrag(frameRef, picking) {
  const pick = useRef(null);
  const report = useEffectEvent((id, step, laneId) => {
    if (step === 'start') pick.current = picking.pickUp(id, 'drag');
    else if (step === 'over') picking.aimAt(laneId);
    else if (laneId === undefined) picking.cancel();
    else picking.drop(laneId, pick.current);
  });

  useEffect(() => {
    const frame = frameRef.current;
    const unmounted = new AbortController();
    function onPress(press) {
      const id = press.target.closest('[data-ride]')?.dataset.ride;
      if (!id || press.pointerType !== 'mouse' || press.button !== 0) return;
      const scroller = frame.querySelector('[data-testid="lanes"]');
      followPress(press, scroller, (...step) => report(id, ...step), unmounted.signal);
    }
    frame.addEventListener('pointerdown', onPress, { signal: unmounted.signal });
    return () => unmounted.abort();
  }, [frameRef]);
}
