/** The keys for each of the board's commands, as `KeyboardEvent.key` names them, in lower case. */
export const KEYS = {
  next: ['j', 'arrowdown'],
  previous: ['k', 'arrowup'],
  earlier: ['arrowleft'],
  later: ['arrowright'],
  now: ['t'],
  layout: ['s'],
  search: ['/'],
  book: ['n'],
  assign: ['a'],
  tick: ['x'],
  move: ['m'],
  undo: ['u'],
  close: ['escape'],
};

const CAPS = { arrowdown: '↓', arrowup: '↑', arrowleft: '←', arrowright: '→', escape: 'Esc' };

export const capOf = (key) => CAPS[key] ?? key.toUpperCase();
