export const profile = {
  setupTitle: 'Set up your count',
  setupIntro: 'A few dates are all it takes. You can change them later.',
  title: 'Profile',
  personalSection: 'About you',
  name: 'Your name',
  signedInAs: 'Signed in as {{email}}',
  statusSection: 'Your status in Canada',
  prStartDate: 'Permanent resident since',
  prStartHint: 'On your Confirmation of Permanent Residence',
  temporaryStartDate: 'Temporary resident since',
  temporaryStartHint:
    'If you were a student, worker, visitor or protected person first. Those days count as half, up to 365.',
  inCanada: 'I’m in Canada now',
  departureDate: 'Date you left Canada',
  defaultReason: 'Usual reason for trips',
  defaultReasonDescription: 'Given to each trip that you record with a tap.',
  excluded: {
    section: 'Time that doesn’t count',
    explanation:
      'Most people can skip this. The law gives no credit for time without status, waiting on a refugee claim, or serving a sentence (prison, parole or probation). Only the dates are stored, never the reason.',
    startDate: 'First day of period {{number}}',
    endDate: 'Last day of period {{number}}',
    add: 'Add a period',
    remove: 'Remove period {{number}}',
  },
  start: 'Start counting',
  saved: 'Profile saved',
};
