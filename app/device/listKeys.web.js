// The keys that a browser gives its own lists and tick boxes, for the app's.
import { fold } from '../../rules/text';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };
const TYPING_GAP_MS = 700;

let typed = { text: '', at: 0, place: null };

const isLetter = ({ key, ctrlKey, metaKey, altKey }) =>
  /^\S$/u.test(key) && !ctrlKey && !metaKey && !altKey;

/** The index of the label that the latest keys at `place` start. One letter steps through its labels. */
function typeAhead({ key, timeStamp }, place, labels, current) {
  const isSameWord = typed.place === place && timeStamp - typed.at < TYPING_GAP_MS;
  const start = isSameWord && typed.text !== fold(key) ? typed.text : '';
  typed = { text: start + fold(key), at: timeStamp, place };
  const matches = labels.flatMap((label, index) =>
    fold(label).startsWith(typed.text) ? index : [],
  );
  return matches.find((index) => (start ? index >= current : index > current)) ?? matches[0];
}

/** Props for a closed picker: arrows open it, and typing picks without opening it. */
export const pickerKeys = ({ options, value, onOpen, onChange }) => ({
  'aria-haspopup': 'menu',
  onKeyDown(event) {
    if (STEPS[event.key]) {
      event.preventDefault();
      onOpen();
    } else if (isLetter(event)) {
      const labels = options.map(({ label }) => label);
      const current = options.findIndex((option) => option.value === value);
      const match = options[typeAhead(event, event.target, labels, current)];
      if (match) onChange(match.value);
    }
  },
});

function moveInList(event, dialog) {
  const options = [...dialog.querySelectorAll('[data-option]')];
  const items = options.map((option) => option.closest('[role], button'));
  const current = items.indexOf(event.target);
  const search = dialog.querySelector('input');
  if (items.length === 0) return;

  if (STEPS[event.key]) {
    event.preventDefault();
    (items[Math.min(current + STEPS[event.key], items.length - 1)] ?? search ?? items[0]).focus();
  } else if (search && (isLetter(event) || event.key === 'Backspace')) {
    if (!event.target.matches('input, textarea')) search.focus();
  } else if (isLetter(event)) {
    const labels = options.map((option) => option.textContent);
    items[typeAhead(event, dialog, labels, current)]?.focus();
  }
}

function onKey(event) {
  const { key, target } = event;
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  if (key === ' ' && target.matches('[role=checkbox], [role=radio], [role=menuitem]')) {
    event.preventDefault();
    target.click();
    // A field with suggestions keeps the focus, and moves through them itself.
  } else if (dialog && !target.matches('[aria-controls]')) moveInList(event, dialog);
}

/** Arrows and type-ahead in any dialog that lists `Option`s, and Space to tick. Returns how to stop. */
export function enableListKeys() {
  document.addEventListener('keydown', onKey, { capture: true });
  return () => document.removeEventListener('keydown', onKey, { capture: true });
}
