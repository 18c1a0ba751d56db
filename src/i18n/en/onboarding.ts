export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  notNow: 'Not now',
  welcome: {
    title: 'Calmer routes,\neyes on the road',
    message:
      'Chimeway finds the cycle paths and quiet streets, and your bell shows the way with light and sound.',
    action: 'Get started',
  },
  location: {
    title: 'Know where you are',
    message:
      'Your position starts each route and times each turn. Your rides stay on your phone.',
    action: 'Allow location',
    denied: 'You can search and plan, but a ride needs precise location.',
    blocked: 'To start rides, allow precise location in your phone’s settings.',
  },
  background: {
    title: 'Put your phone away',
    message:
      'Allow location all the time, so that guidance carries on with the screen locked. Chimeway uses it only during a ride.',
    action: 'Allow all the time',
  },
  bell: {
    title: 'Follow your bell',
    message:
      'It lights up and chimes before each turn. Ring it to mark a hazard for other riders. Chimeway uses Bluetooth to reach it.',
    action: 'Pair my bell',
    skip: 'Ride without a bell',
  },
  paired: {
    title: 'Your bell is ready',
    message: 'It will connect by itself whenever it’s nearby.',
    action: 'Learn its signals',
  },
  finish: 'Start riding',
} as const;
