import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import useIsWide from '../../../components/useIsWide';
import { KEYS } from './keys';

const isSpokenFor = ({ ctrlKey, metaKey, altKey, target }) =>
  ctrlKey ||
  metaKey ||
  altKey ||
  target.matches('input, textarea') ||
  document.querySelector('[aria-modal]');

const focusSelectedRow = () =>
  document.querySelector('[aria-current="true"]')?.focus({ preventScroll: true });

/** Runs `commands`, one for each entry in KEYS, while the table is the screen in front. */
export default function useBoardKeys(commands) {
  const navigation = useNavigation();
  const isWide = useIsWide();

  const run = useEffectEvent((event) => {
    if (!isWide || !navigation.isFocused() || isSpokenFor(event)) return;
    const command = Object.keys(KEYS).find((name) => KEYS[name].includes(event.key.toLowerCase()));
    if (!command) return;
    event.preventDefault();
    commands[command]();
    if (command === 'next' || command === 'previous') requestAnimationFrame(focusSelectedRow);
  });

  useEffect(() => {
    const listener = (event) => run(event);
    document.body.addEventListener('keydown', listener);
    return () => document.body.removeEventListener('keydown', listener);
  }, []);
}
