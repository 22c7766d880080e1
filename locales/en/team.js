export default {
  add: 'Add member',
  member: 'Team member',
  close: 'Close',
  search: 'Search by name, email or phone',
  show: 'Show',
  group: {
    all: 'All',
    drivers: 'Drivers',
    office: 'Office',
    notSignedIn: 'Not signed in yet',
    disabled: 'Disabled',
  },
  noMatch: 'Nobody matches',
  showEveryone: 'Show everyone',
  first: {
    title: 'No drivers yet',
    hint: 'Give each driver a login. If you drive the car yourself, your own login can do both jobs.',
    add: 'Add a driver',
  },
  signedInAgo: 'Signed in {{duration}} ago',
  notSignedIn: 'Not signed in yet',
  disabled: 'Disabled',
  gone: 'No longer on the team',

  name: 'Name',
  phone: 'Phone (optional)',
  role: 'Role',
  roleHint: {
    operator: 'Runs all rides, and manages the team and the company’s settings.',
    dispatcher: 'Books, assigns and follows all rides.',
    driver: 'Sees only their own trips, and updates their status.',
  },
  alsoDrives: 'Also drives',
  alsoDrivesHint: 'Can be given rides, and gets My Trips in the same login.',
  ownRoleWarning: 'You will lose this page. Only another operator can give it back.',
  firstPassword: 'Password (optional)',
  firstPasswordHint: 'Leave it empty to get a link where they choose their own.',
  passwordHint: '{{name}} will be signed out everywhere. Tell them the new password yourself.',

  action: {
    test: 'Send a test',
    edit: 'Edit details and role',
    link: 'Show a sign-in link',
    password: 'Set a password',
    enable: 'Enable login',
    disable: 'Disable login',
    remove: 'Remove from team',
  },
  access: {
    enable: {
      title: 'Enable {{name}}?',
      message:
        'They will be able to sign in again with their password. Devices that were signed in stay signed out.',
      confirm: 'Enable',
    },
    disable: {
      title: 'Disable {{name}}?',
      message:
        'They lose access at once. Their phone signs out and forgets its rides as soon as it is online. You can enable them again.',
      confirm: 'Disable',
    },
    remove: {
      title: 'Remove {{name}}?',
      message: 'They lose access at once, and this can’t be undone. Past rides keep their name.',
      confirm: 'Remove',
    },
  },

  rides: {
    title_one: '{{count}} unfinished ride',
    title_other: '{{count}} unfinished rides',
    next_one: 'They have {{count}} unfinished ride, which you can move next.',
    next_other: 'They have {{count}} unfinished rides, which you can move next.',
    stranded_one: 'Nobody will drive this ride until you move it.',
    stranded_other: 'Nobody will drive these rides until you move them.',
    move_one: 'Move {{count}} ride',
    move_other: 'Move {{count}} rides',
    newDriver: 'New driver',
    inProgressStays:
      'A ride in progress stays. Reassign it by itself, so that you can say where its passenger is.',
    showMore: 'Show more',
  },

  copy: 'Copy',
  copied: 'Copied',
  qrCode: 'QR code of the link below',
  link: {
    title: 'Sign-in link for {{name}}',
    hint: 'Let them scan the code with their phone’s camera, or send them the link. They choose a password and are signed in.',
    onlyHere:
      'This link opens only on this computer, so don’t send it to a phone. They can choose their password here.',
    expires:
      'It works once, until {{time}}. Whoever has it can take this login. Earlier links no longer work.',
    ending_one:
      'The unused sign-in link for {{names}} will stop working, since this operator may have a copy. Show them a new one.',
    ending_other:
      'The unused sign-in links for {{names}} will stop working, since this operator may have copies. Show them new ones.',
    mayEnd: 'Any unused sign-in link that this operator made will stop working.',
  },
  app: {
    title: 'Get the app on a phone',
    open: '1. Scan this code with the phone’s camera, or open the address in its browser.',
    addToHome: '2. $t(settings.homeScreen.steps)',
    signIn: '3. Open it from the home screen and sign in.',
  },
  https: {
    missing: 'This server has no HTTPS address',
    cost: {
      never: 'Phones can’t open the address you are using. See how to fix this.',
      http: 'Passwords travel unencrypted. See how to fix this.',
    },
    title: 'Set up an HTTPS address',
    why: 'Trips work without one, but browsers then allow no location, notifications or opening offline.',
    pointDomain:
      '1. Point a domain name at the computer that runs this server, and open its ports 80 and 443.',
    domain: 'Your domain',
    domainHint: 'Enter a name like {{example}}',
    restart: '2. Stop the server and start it again with its address:',
    runProxy:
      '3. Install Caddy, a free web server that gets the certificate for you, and run it in a second terminal:',
    portBusy:
      'On Debian or Ubuntu, first stop the Caddy that apt starts: sudo systemctl stop caddy',
    wifiTitle: 'Only trying it out?',
    wifi: 'Start the server like this instead, then open this page at the network address that it prints. Phones on the same Wi-Fi can then reach it, unencrypted.',
  },
};
