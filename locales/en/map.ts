export const map = {
  attribution: '© OpenStreetMap contributors · Natural Earth · GeoNames',
  allowLocation: 'Use my location',
  showMyLocation: 'Show my location',
  searchCity: 'Search in a city',
  viewFailure: 'The map couldn’t be shown. The list still works.',
  status: {
    pending: { title: 'Finding your location…', description: 'This takes a few seconds.' },
    undetermined: {
      title: 'Find machines near you',
      description:
        'We send only your location, rounded to about 100 m, to an OpenStreetMap search server. Your coupons stay on the phone.',
    },
    denied: {
      title: 'No access to your location',
      description: 'Allow it in the phone’s settings to see distances, or choose a city.',
    },
    disabled: {
      title: 'Location is turned off',
      description: 'Turn on location on your phone and try again, or choose a city.',
    },
    unavailable: {
      title: 'Couldn’t find your location',
      description: 'Check that airplane mode is off and try again, or choose a city.',
    },
    loading: { title: 'Looking for machines…', description: 'Searching within 5 km.' },
    empty: {
      title: 'Nothing within 5 km',
      description:
        'OpenStreetMap lists no return machine or supermarket here. Try the nearest larger town.',
    },
    unreachable: {
      title: 'Map needs a connection.',
      description: 'Turn on Wi-Fi or mobile data and try again. Your coupons work offline.',
    },
    refused: {
      title: 'Map needs a connection.',
      description: 'The search server is busy. Try again in half a minute.',
    },
  },
  notice: {
    unreachable: 'No connection.',
    refused: 'The server is busy.',
    outdated: 'Showing saved results.',
    otherArea: 'These results are from another area.',
    noLocation: 'Your location is unknown. Showing your last search.',
  },
  sheet: {
    nearbyTitle: 'Within 5 km',
    savedTitle: 'Saved results',
    fetchedToday: 'from today, {{time}}',
    fetchedOn: 'from {{date}}',
    refreshing: 'updating…',
    expand: 'Expand the list',
    collapse: 'Collapse the list',
  },
  filter: {
    all: 'All ({{total}})',
    confirmed: 'Machines only ({{total}})',
    empty:
      'No machine is confirmed here yet. Stores larger than 200 m² must take returns, so try a supermarket.',
  },
  row: {
    untitled: 'Return point',
    machine: 'Return machine',
    store: 'Store – machine not confirmed',
    open: 'Open now',
    closed: 'Closed',
    couponTotal: 'Your coupons: {{amount}}',
    hint: 'Shows it on the map',
    navigate: 'Navigate to {{destination}}',
    navigationFailure: 'No navigation app was found on this phone.',
  },
  cityPicker: {
    title: 'Choose a city',
    label: 'City or town',
    placeholder: 'e.g. Łódź',
    noMatch: 'No such town on our list. Check the spelling or try the nearest larger one.',
  },
};
