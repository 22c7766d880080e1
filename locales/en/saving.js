export default {
  key: 'Ctrl+Enter saves',
  offline: 'This can’t be saved while you are offline. What you typed is kept.',
  stale: 'Something was changed while this form was open',
  otherCurrency: 'The company’s currency is now {{currency}}',
  check: 'Your own changes are kept, and not saved yet. Check, then try again.',
  bothChanged: 'You both changed: {{label}}',
  choose_one: '{{count}} choice to make before you save. To keep both, edit yours first.',
  choose_other: '{{count}} choices to make before you save. To keep both, edit yours first.',
  use: {
    theirs: 'Use theirs',
    mine: 'Keep mine',
  },
  isListed: 'In the list',
  on: 'yes',
  off: 'no',
  lastTry: {
    unknown:
      'Can’t reach the server, so this may have been saved. Try again once you are back online.',
    arrived:
      'An earlier try did reach the server. Send it once more to finish: nothing is doubled.',
  },
  leave: {
    title: 'Leave this form?',
    confirm: 'Leave',
    unknown:
      'This may have been saved: the server hasn’t answered. Check before you enter it again.',
    arrived: 'An earlier try was saved. Anything that you changed after it may not have been.',
  },
  notApplied: {
    invoice:
      'Invoice #{{number}} had already been issued, for {{total}}, so your later changes were not applied. To correct it, void it and issue another.',
    payment:
      'This payment had already been recorded as {{payment}}, so your correction was not applied. Reverse it, and record the right one.',
    booking:
      'Your request had already arrived as #{{number}}, so your later changes were not applied. Please give them to {{company}}.',
  },
};
