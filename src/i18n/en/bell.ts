export const bell = {
  badgeLabel: 'Bell: {{description}}',
  short: {
    unpaired: 'Pair',
    disconnected: 'No bell',
    connected: '{{batteryPct}}%',
  },
  status: {
    unpaired: 'No bell paired',
    disconnected: 'Not connected',
    connected: 'Connected · {{batteryPct}}% battery',
  },
  bluetooth: {
    off: { title: 'Bluetooth is off', message: 'Turn it on to use your bell.' },
    unauthorized: {
      title: 'Bluetooth isn’t allowed',
      message: 'Allow it to use your bell.',
    },
  },
  lowBattery: {
    title: 'Bell battery is low ({{level}})',
    message: 'If it runs out, your phone will speak the turns.',
  },
  title: 'Your bell',
  pairing: {
    idle: {
      title: 'Pair your bell',
      message: 'Switch the bell on and keep it close to your phone.',
    },
    scanning: {
      title: 'Looking for your bell…',
      message: 'Switch the bell on and keep it close to your phone.',
    },
    found: {
      title: 'Choose your bell',
      message: 'The nearest bell is listed first.',
    },
    noneFound: {
      title: 'No bell found',
      message:
        'Check that the bell is charged and switched on, and not connected to another phone.',
    },
    unsupported: {
      title: 'Bluetooth isn’t available',
      message:
        'This phone can’t connect to a bell. It will guide you by voice and on screen.',
    },
    scan: 'Find my bell',
    scanAgain: 'Search again',
    signal: { near: 'Very close', far: 'Nearby' },
    connect: 'Connect',
    connecting: 'Connecting…',
    failed: {
      title: 'Couldn’t connect',
      message: 'Move closer to the bell and try again.',
    },
  },
  searching: 'Chimeway keeps looking for it. Last seen {{date}}.',
  firmware: 'Firmware {{version}}',
  brightness: 'Brightness',
  volume: 'Volume',
  silent: 'Off',
  testLight: 'Test light',
  testSound: 'Test sound',
  signals: {
    title: 'What the bell tells you',
    turn: {
      title: 'Blue: a turn',
      message:
        'On the side you turn to. One chime early, two when close, three at the turn. Low is left, high is right.',
    },
    bearing: {
      title: 'One white light: your destination',
      message: 'It points the way, like a compass.',
    },
    hazard: {
      title: 'Amber: a hazard ahead',
      message: 'Ring the bell to mark one yourself.',
    },
    reroute: {
      title: 'Violet: finding a new route',
      message: 'Just keep riding.',
    },
  },
  forget: {
    action: 'Forget this bell',
    title: 'Forget this bell?',
    message: 'Your phone will guide you until you pair a bell again.',
    confirm: 'Forget bell',
  },
} as const;
