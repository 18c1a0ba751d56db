export const settings = {
  preferences: 'Preferences',
  voice: { title: 'Voice prompts', message: 'Your phone speaks each turn' },
  units: { title: 'Units', km: 'Kilometres', mi: 'Miles' },
  theme: {
    title: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  location: {
    title: 'Location',
    background: 'Allowed all the time',
    foreground: 'Allowed while using the app',
    off: 'Off. Tap to allow precise location.',
  },
  account: 'Account',
  phone: 'On this phone',
  about: {
    title: 'About Chimeway',
    summary: 'Privacy and licences',
    tagline: 'Calmer routes, eyes on the road.',
    version: 'Version {{version}}',
    privacyTitle: 'Your privacy',
    privacy: {
      rides: {
        title: 'Rides stay on your phone',
        message:
          'Our server sees your searches, planned and imported routes, and the places you view or mark only to answer. It keeps just the reports you submit and, with an account, your email address and favourites.',
      },
      reports: {
        title: 'Reports are anonymous',
        message:
          'Other riders see the hazard and your note, never who reported it.',
      },
    },
    licencesTitle: 'Licences',
    mapData: {
      title: 'Map data',
      message:
        // The zero-width space lets large text wrap the address at its slash.
        '© OpenStreetMap contributors, under the Open Database License: openstreetmap.org/\u200Bcopyright',
    },
    icons: {
      title: 'Icons',
      message:
        'Material Design Icons by Pictogrammers, under the Apache License 2.0',
    },
    software: {
      title: 'Open-source software',
      message:
        'React Native, Expo, React Navigation, Redux, Turf, i18next and others under the MIT License; react-native-ble-plx under the Apache License 2.0',
    },
  },
} as const;
