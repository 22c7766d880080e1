import { startTransition, useEffect, useState, useSyncExternalStore } from 'react';
import { dayOf, SECOND } from '../../rules/time';
import { useCompany } from './account.service';
import { clock } from './client';
import { onAppState } from '../device/foreground';

const TICK_MS = 10 * SECOND;

/** Ticks fall on the same instants for everyone, so that no two parts of a screen disagree. */
function onTick(listener) {
  let timer;
  function awaitTick() {
    timer = setTimeout(
      () => {
        awaitTick();
        listener();
      },
      TICK_MS - (clock.now() % TICK_MS),
    );
  }
  awaitTick();
  const stops = [onAppState(listener), clock.onCorrection(listener)];
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}

const currentTick = () => Math.floor(clock.now() / TICK_MS) * TICK_MS;

/** The time in milliseconds, moving on every few seconds. */
export const useNow = () => useSyncExternalStore(onTick, currentTick);

/** `useNow` for a caller with much to draw: a tick redraws it in a transition, and so in short tasks. */
export function usePacedNow() {
  const [, setDrawn] = useState(currentTick);
  useEffect(() => {
    const redraw = () => startTransition(() => setDrawn(currentTick()));
    redraw();
    return onTick(redraw);
  }, []);
  return currentTick();
}

/** The company's date, which moves on at its midnight. */
export function useToday() {
  const { timezone } = useCompany();
  return useSyncExternalStore(onTick, () => dayOf(currentTick(), timezone));
}
