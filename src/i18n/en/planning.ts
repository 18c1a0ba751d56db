export const planning = {
  locationOff: {
    title: 'Location is off',
    message: 'Chimeway needs precise location to start a ride.',
    allow: 'Allow',
  },
  map: {
    search: 'Where to?',
    locate: 'Show my position',
    locating: 'Finding your position…',
    offline: {
      title: 'You’re offline',
      message: 'Offline routes and the compass still work.',
      action: 'View',
    },
    outsideCoverage: {
      title: 'No cycle routes here yet',
      message: 'Press and hold the map to ride by compass.',
    },
  },
  pin: {
    name: 'Dropped pin',
    loading: 'Finding the address…',
    showRoutes: 'Show routes',
    close: 'Remove pin',
  },
  search: {
    field: 'Search for a place or address',
    placeholder: 'Place or address',
    clear: 'Clear search',
    favourites: 'Favourites',
    recent: 'Recent',
    results: 'Results',
    clearRecent: 'Clear',
    recentCleared: 'Recent places cleared',
    searching: 'Searching…',
    start: {
      title: 'Where are you riding?',
      message:
        'Type a place or an address. You can also press and hold the map to drop a pin.',
    },
    none: {
      title: 'Nothing found',
      message:
        'Check the spelling of “{{query}}”, or press and hold the map to drop a pin.',
    },
    unavailable: {
      title: 'Search unavailable',
      message: 'Check your connection. Your favourites still work.',
    },
  },
  routes: {
    loading: 'Finding calm routes…',
    arriveAt: 'Arrive at {{time}}',
    fromMapCentre: 'From the centre of the map',
    mapCentre: 'Map centre',
    planFromMapCentre: 'Plan from the centre of the map',
    yourPosition: 'Your position',
    best: 'Best',
    list: 'Routes',
    fewRoutes_one: 'Only 1 route found',
    fewRoutes_other: 'Only {{count}} routes found',
    cycleShare: '{{percent}}%',
    label_one:
      '{{duration}}, {{distance}}, {{percent}}% cycle-friendly, 1 hazard',
    label_other:
      '{{duration}}, {{distance}}, {{percent}}% cycle-friendly, {{count}} hazards',
    start: 'Start',
    useSavedRoute: 'Use your offline route',
    compassRide: 'Ride by compass',
    wayTypesTitle: 'On this route',
    stepsTitle: 'Directions',
    showDetails: 'Show directions',
    hideDetails: 'Hide directions',
    wayTypes: {
      cycleway: 'Cycle paths',
      quietStreet: 'Quiet streets',
      cycleLane: 'Cycle lanes',
      mainRoad: 'Main roads',
      footway: 'On foot',
      ferry: 'Ferry',
      unknown: 'Other ways',
    },
    failures: {
      outside_coverage: {
        title: 'No cycle routes here yet',
        message:
          'This trip is outside the areas that Chimeway covers. The compass can still lead you there.',
      },
      no_route: {
        title: 'No route found',
        message:
          'There’s no way to cycle between these points on our map. The compass can still point you there.',
      },
      max_distance_exceeded: {
        title: 'Too far to plan in one go',
        message:
          'Choose a stop on the way, or let the compass point you there.',
      },
      offline: {
        title: 'You’re offline',
        message:
          'Planning a route needs a connection. The compass works without one.',
      },
      other: {
        title: 'Routes didn’t load',
        message: 'Check your connection and try again.',
      },
    },
  },
} as const;
