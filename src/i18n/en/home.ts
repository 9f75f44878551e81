export const home = {
  openProfile: 'Profile: {{name}}',
  inCanada: 'In Canada',
  outsideSince: 'Outside since {{date}}',
  ofRequiredDays: 'of {{requiredDays, number}} days',
  progressLabel: '{{eligibleDays, number}} of {{requiredDays, number}} eligible days, estimated',
  howCounted: 'How this is counted',
  requirementMet: 'Day requirement met',
  requirementMetMessage:
    'By this estimate you have the days. Taxes, language and other conditions also apply.',
  earliestDate: 'Earliest date',
  today: 'Today',
  ifYouStay: 'if you stay in Canada',
  ifYouReturnToday: 'if you return today',
  byDaysAlone: 'counting days only',
  notReachable: 'Not reachable within 6 years',
  daysRemaining: 'Days remaining',
  percentDone: '{{percent}}% of the way',
  surplusDays_one: '{{count, number}} day to spare',
  surplusDays_other: '{{count, number}} days to spare',
  lastTrip: 'Last trip · {{dates}}',
  currentTrip: 'This trip · {{dates}}',
  absences: 'Absences in the last 5 years',
  forgotDeparture: 'Forgot to tap?',
  forgotDepartureHint: 'Add the trip with its real dates',
  forgotReturn: 'Already back, or tapped late?',
  forgotReturnHint: 'Correct the dates of this trip',
  pastTrips: {
    title: 'Add your past trips',
    message: 'Until you do, every day counts as a day in Canada, so this total may be too high.',
    add: 'Add a trip',
    import: 'Import',
    none: 'I have none',
    confirmTitle: 'No past trips?',
    confirmMessage:
      'Confirm that you haven’t left Canada since {{date}}, apart from the trips already in the app. Day trips count too.',
    confirm: 'Confirm',
  },
};

/** Keyed by the main reason. `waitDays` is always 2 or more. */
export const wait = {
  longer: {
    DAYS_LEAVE_WINDOW:
      'The wait is {{waitDays, number}} days, not {{daysRemaining, number}}, because older days drop out of the five-year window as you add new ones.',
    FUTURE_ABSENCE:
      'The wait is {{waitDays, number}} days, not {{daysRemaining, number}}, because your coming days outside Canada don’t count.',
    FUTURE_EXCLUDED_PERIOD:
      'The wait is {{waitDays, number}} days, not {{daysRemaining, number}}, because the coming days of an excluded period don’t count.',
  },
  notReachable: {
    DAYS_LEAVE_WINDOW:
      'There is no date yet because older days drop out of the five-year window as you add new ones.',
    FUTURE_ABSENCE: 'There is no date yet because your coming days outside Canada don’t count.',
    FUTURE_EXCLUDED_PERIOD:
      'There is no date yet because the coming days of an excluded period don’t count.',
  },
};

export const tap = {
  button: { EXIT_CANADA: 'USA Entry', ENTER_CANADA: 'Canada Return' },
  buttonHint: {
    EXIT_CANADA: 'Records that you are leaving Canada now',
    ENTER_CANADA: 'Records that you are back in Canada now',
  },
  saved: {
    EXIT_CANADA: 'USA entry saved at {{time}}',
    ENTER_CANADA: 'Canada return saved at {{time}}',
  },
  savedWithoutLocation: 'Saved without location',
  undoFirstTap: 'Undo first tap',
  shortcutExpired: 'Nothing saved: the app took too long to open. Record the crossing on Home.',
  undone: 'Crossing removed',
  doubleTap_one: 'Ignored as a double tap. Next crossing in {{count}} second.',
  doubleTap_other: 'Ignored as a double tap. Next crossing in {{count}} seconds.',
  wrongDirection: {
    EXIT_CANADA: 'Nothing saved: you’re already recorded as outside Canada.',
    ENTER_CANADA: 'Nothing saved: you’re already recorded as in Canada.',
  },
};
