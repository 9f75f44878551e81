export const simulator = {
  withoutPlans: 'Without plans',
  withPlans: 'With plans',
  ifYouReturnOn: 'if you return on {{date}}',
  noPlansYet: 'no trips planned',
  shortFrom: 'but short from {{date}}',
  noDelay: 'no delay',
  daysLater_one: '{{count, number}} day later',
  daysLater_other: '{{count, number}} days later',
  plannedTrips: 'Planned trips',
  planTrip: 'Plan a trip',
  untitledPlan: 'Planned trip',
  emptyTitle: 'No trips planned',
  emptyMessage: 'See how a trip would move your date. Plans never change your recorded history.',
  expectedReturn: 'Expected return from this trip',
  expectedReturnHint: 'Leave empty if you return today',
  applicationDateTitle: 'I want to apply on this date',
  applicationDateHint: 'See how long you can be away',
  shortfall: {
    causedByPlans: 'Your plans take you back under {{requiredDays, number}}',
    causedOtherwise: 'You go back under {{requiredDays, number}}',
    recovers:
      'Your total is short from {{startDate}}, falls as low as {{lowestDays, number}} and recovers on {{recoveryDate}}.',
    doesNotRecover:
      'Your total is short from {{startDate}}, falls as low as {{lowestDays, number}} and doesn’t recover within 6 years.',
  },
  startedPlan: {
    message: 'This plan for {{dates}} is no longer counted, because its start date has passed.',
    record: 'Record as a trip',
    useAsReturn: 'Use {{date}} as my return',
    returnSaved: 'Expected return set to {{date}}',
  },
};

export const chart = {
  title: 'Your days over time',
  away: 'Planned trip',
  introduction_one: 'Chart of your eligible days over time. Today you have {{count, number}} day.',
  introduction_other:
    'Chart of your eligible days over time. Today you have {{count, number}} days.',
  withoutPlans: {
    alreadyMet: 'Without plans, you already have {{requiredDays, number}}.',
    reached: 'Without plans, you reach {{requiredDays, number}} on {{date}}.',
    notReached: 'Without plans, you don’t reach {{requiredDays, number}} within 6 years.',
  },
  withPlans: {
    alreadyMet: 'With plans, you already have {{requiredDays, number}}.',
    reached: 'With plans, you reach {{requiredDays, number}} on {{date}}.',
    notReached: 'With plans, you don’t reach {{requiredDays, number}} within 6 years.',
  },
  finalTotal: 'The chart ends on {{date}} with a total of {{total, number}}.',
};

export const planEditor = {
  editTitle: 'Edit plan',
  startDate: 'Start date',
  endDate: 'End date',
  label: 'Label',
  saved: 'Plan saved: {{dates}}',
  deletePlan: 'Delete plan',
  deleteTitle: 'Delete this plan?',
  deleteMessage: 'The plan for {{dates}} will be deleted. Your recorded trips stay as they are.',
  deleted: 'Plan deleted',
  missingTitle: 'This plan was deleted',
};

export const applicationDate = {
  title: 'Apply on a date',
  date: 'I want to apply on',
  emptyTitle: 'Choose your date',
  emptyMessage: 'You’ll see your total on that day, and the longest trip you could still take.',
  withPlans: 'with your plans',
  surplus: { label: 'Days to spare', caption: 'above {{requiredDays, number}}' },
  shortfall: { label: 'Days short', caption: 'below {{requiredDays, number}}' },
  notMetTitle: 'Not enough days on this date',
  notMetMessage: 'Choose another date, or shorten a planned trip if you have one.',
  useEarliestDate: 'Earliest date: {{date}}',
  furtherTrip: 'One more trip',
  tripStartDate: 'Leaving on',
  limitedTitle_one: 'Up to {{count, number}} day absent',
  limitedTitle_other: 'Up to {{count, number}} days absent',
  noSurplusDayTitle: 'One night away at most',
  limitedMessage:
    'Leave on {{startDate}} and be back by {{returnDate}} to still have {{requiredDays, number}} days.',
  overlappingDays_one: 'That includes {{count, number}} day that you already plan to be away.',
  overlappingDays_other: 'That includes {{count, number}} days that you already plan to be away.',
  noLimitTitle: 'No limit before this date',
  noLimitMessage:
    'You would still have {{requiredDays, number}} days if you stayed away until you apply. The PR residency obligation still applies.',
};

export const countDetail = {
  window: 'Your five-year window',
  windowHint: 'If you applied today, only these dates would count.',
  pr: 'As a permanent resident',
  prePr: 'Before permanent residence',
  calendarDays: 'Calendar days',
  absentDays: 'Days absent',
  excludedDays: 'Days in excluded periods',
  prDays: 'PR days',
  prePrDays: 'Pre-PR days',
  prePrCredit: 'Pre-PR credit',
  halfCredit: 'Half of {{prePrDays, number}}, up to {{maxCredit, number}}',
  cappedCredit: 'Half of {{prePrDays, number}}, capped at {{maxCredit, number}}',
  noCredit: 'No temporary residence in this window',
  total: 'Your total today',
  eligibleDays: 'Eligible days',
  roundedDown: 'Rounded down',
  excludedPeriods: 'Excluded periods',
  calculator: 'Check with IRCC’s calculator',
  calculatorHint: 'Enter today as the application date',
};

export const saferDates = {
  title: 'Safer dates',
  withMargin: 'With your margin',
  atTotal: 'at {{total, number}} days',
  margin: 'Safety margin',
  marginMessage:
    'IRCC advises applying with more than {{requiredDays, number}} days, in case of a mistake. It gives no number, so choose your own.',
  withoutCredit: 'Without pre-PR credit',
  withoutCreditMessage:
    'This is when your PR days alone reach {{requiredDays, number}}. Applications have been returned when time as a visitor couldn’t be verified.',
};

export const residency = {
  title: 'PR residency obligation',
  status: { MET: 'Met', ON_TRACK: 'On track', NOT_MET: 'Not met by this estimate' },
  firstFiveYears:
    'This is a separate rule for keeping PR status: {{requiredDays, number}} days in Canada in your first five years ({{dates}}).',
  lastFiveYears:
    'This is a separate rule for keeping PR status: {{requiredDays, number}} days in Canada in the last five years ({{dates}}).',
  presentDays: 'Days in Canada',
  requiredDays: '{{requiredDays, number}} needed',
  remainingAbsence: 'More days away',
  remainingAbsenceHint: 'still allowed',
  daysAbroad:
    'Some days abroad can count, such as with a Canadian citizen spouse or on assignment for a Canadian employer. This estimate counts none of them.',
};
