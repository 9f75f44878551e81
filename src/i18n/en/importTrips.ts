export const importTrips = {
  intro: 'Add years of trips at once. You review them before anything is saved.',
  chooseFile: 'Choose a file',
  chooseFileHint: 'CSV, TSV or plain text',
  paste: 'Paste what you copied',
  pasteHint: 'An I-94 history or spreadsheet rows',
  textLabel: 'Or enter one trip on each line',
  textPlaceholder: '2024-02-27  2024-03-02  USA',
  reviewText: 'Review trips',
  progress: { READING: 'Reading your trips…', SAVING: 'Saving your trips…' },
  i94: {
    title: 'Get your US travel history (I-94)',
    steps: {
      open: 'Open the I-94 website of US Customs and Border Protection.',
      search: 'Choose “View Travel History” and enter your passport details.',
      copy: 'Copy the whole table, then come back here and paste it.',
    },
    openWebsite: 'Open the I-94 website',
    url: 'https://i94.cbp.dhs.gov/',
  },
  spreadsheet: {
    title: 'Use your own spreadsheet',
    message:
      'Each row needs the date you left Canada and the date you came back. Destination, reason and note are optional.',
  },
  errorTitle: 'Nothing was imported',
  errors: {
    emptyClipboard: 'There is no copied text to paste. Copy your trips first, or allow pasting.',
    readFailed: 'Couldn’t read it. If it’s a file stored online, download it and try again.',
    tooLarge:
      'This is larger than {{maxMegabytes, number}} MB. Keep only the trip columns, or import it in parts.',
    tooManyRows: 'This has more than {{maxRowCount, number}} rows. Import it in parts.',
    notText:
      'This isn’t a text file that the app can read. In your spreadsheet app, save it as “CSV UTF-8”. From a PDF or a web page, copy the table and paste it here.',
    noDates:
      'No trip dates were found. Write each date with its day, month and year, like 2024-05-31. If a spreadsheet shows numbers like 45443, format those columns as dates.',
    unclearColumns:
      'It isn’t clear which two columns hold the trip dates. Put one trip on each row, under the headings “Departure date” and “Return date”.',
    reversedColumns:
      'The returns are before the departures. Put “Departure date” above the day you left Canada and “Return date” above the day you came back.',
    unclosedQuote:
      'Row {{rowNumber, number}} has a quotation mark (") that isn’t closed. Remove it and try again.',
    lineTooLong:
      'Row {{rowNumber, number}} is too long to be one trip. Put each trip on its own row and keep only the trip columns.',
    unusedDateColumn:
      'In row {{rowNumber, number}}, the date under “{{header}}” is outside the trip. Keep two date columns: “Departure date” for the day you left Canada and “Return date” for the day you came back.',
    travelLegs:
      'This looks like a list of flights or other one-way legs. Put each whole trip on one row, with “Departure date” above the day you left Canada and “Return date” above the day you came back.',
    staysInCanada:
      'This seems to list time spent in Canada. List only your trips outside Canada, under the headings “Departure date” and “Return date”.',
    crossingLog:
      'This has one crossing on each row, and it isn’t clear that it’s a US I-94 history. If it is, copy the whole table with its headings. If it’s your own log, put each trip on one row: the day you left Canada, then the day you came back.',
    misalignedI94:
      'The dates in this I-94 history aren’t beside their Arrival or Departure. Copy the table from the website instead of a PDF.',
  },
  dateOrder: {
    title: 'Which date is {{text}}?',
    ambiguousDateOrder: 'These dates can be read in more than one way, which changes your count.',
    mixedDateOrder:
      'Some dates here put the day first and others the month. Your choice applies to all of them, so check each trip in the review.',
    orders: { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' },
    notADate: 'Not a real date',
  },
  saved_one: '{{count, number}} trip imported',
  saved_other: '{{count, number}} trips imported',
  savedMessage_one:
    'Your estimate is now {{count, number}} eligible day. You can also undo this later, under Import trips.',
  savedMessage_other:
    'Your estimate is now {{count, number}} eligible days. You can also undo this later, under Import trips.',
  notStored:
    'The imported trips could be lost if the app closes. Free up some space, then tap Retry on Home.',
  lastImport: {
    title: 'Your last import',
    message_one: 'It added {{count, number}} trip.',
    message_other: 'It added {{count, number}} trips.',
    undo: 'Undo import',
    confirmTitle: 'Undo this import?',
    confirmMessage_one: '{{count, number}} trip will be deleted, with any changes you made to it.',
    confirmMessage_other:
      '{{count, number}} trips will be deleted, with any changes you made to them.',
    keptMessage_one: '{{count, number}} trip stays, because you recorded a crossing on it.',
    keptMessage_other: '{{count, number}} trips stay, because you recorded a crossing on them.',
    undone: 'Import undone',
  },
};

export const importReview = {
  title: 'Review import',
  totalNow: 'Now',
  totalNowUnit_one: 'eligible day',
  totalNowUnit_other: 'eligible days',
  totalAfter: 'After this import',
  noChange: 'No change',
  fewerDays_one: '{{count, number}} day fewer',
  fewerDays_other: '{{count, number}} days fewer',
  i94Title: 'I-94 has gaps',
  i94Message:
    'It omits travel to other countries and often misses land departures, so add those yourself. A US “Arrival” is read as leaving Canada.',
  unknownDestinations_one: '{{count, number}} row has a destination that the app doesn’t know.',
  unknownDestinations_other: '{{count, number}} rows have a destination that the app doesn’t know.',
  unknownReasons_one: '{{count, number}} row has a reason that the app doesn’t know.',
  unknownReasons_other: '{{count, number}} rows have a reason that the app doesn’t know.',
  useValue: 'Use “{{value}}” instead',
  defaultsTitle: 'Fill in missing details',
  sections: {
    problem: 'Needs your attention',
    new: 'New trips',
    duplicate: 'Duplicates',
    beforeStatus: 'Too early to count',
    skipped: 'Skipped',
    heading: 'Read as headings',
  },
  filter: 'Rows to show',
  allRows: 'All',
  filterOption: '{{title}} ({{rowCount, number}})',
  notAdded_one: '{{count, number}} row, not added',
  notAdded_other: '{{count, number}} rows, not added',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  row: 'Row {{rowNumber, number}}',
  rowDetail: 'Row {{rowNumber, number}} · {{detail}}',
  left: 'Left {{date}}',
  back: 'Back {{date}}',
  problems: {
    duplicateRow: 'This repeats another row.',
    unreadableRow: 'This couldn’t be read as one trip.',
    unknownDate: '“{{value}}” couldn’t be read as a date.',
    utcDate: '“{{value}}” is in UTC. In Canada it may have been the day before.',
    missingDeparture: 'This return has no departure.',
    missingReturn: 'This departure has no return.',
    returnBeforeDeparture: 'The return is before the departure.',
    unknownDestination: '“{{value}}” doesn’t match one country.',
    unknownReason: '“{{value}}” isn’t one of the reasons.',
    noteTooLong: 'The note is too long.',
  },
  overlapsRow: 'This overlaps row {{rowNumber, number}} ({{dates}}).',
  stillAway: 'I’m still on this trip',
  skip: 'Skip row',
  keep: 'Keep trip',
  save_one: 'Import {{count, number}} trip',
  save_other: 'Import {{count, number}} trips',
  nothingNew: 'No new trips to import',
  unresolvedTitle_one: 'Leave out {{count, number}} row?',
  unresolvedTitle_other: 'Leave out {{count, number}} rows?',
  unresolvedMessage:
    'Rows that need your attention won’t be imported. A missing trip counts as time in Canada, so your total could be too high.',
  beforeStatusMessage_one:
    '{{count, number}} row is too early to count and won’t be imported. Check that its year is right.',
  beforeStatusMessage_other:
    '{{count, number}} rows are too early to count and won’t be imported. Check that their years are right.',
  importAnyway: 'Import the rest',
  keepReviewing: 'Keep reviewing',
};

export const exportTrips = {
  title: 'Export trips as CSV',
  fileName: 'trips-{{date}}.csv',
  empty: 'There are no trips to export yet.',
  failed: 'Couldn’t share the file. Please try again.',
  /** The import must recognise these headers and `trips.reasons` in every language. */
  columns: {
    departureDate: 'Departure date',
    returnDate: 'Return date',
    destination: 'Destination country',
    reason: 'Reason',
    daysAbsent: 'Days absent',
    note: 'Note',
    departureTime: 'Departure time',
    returnTime: 'Return time',
  },
};

export const reminder = {
  title: 'Return reminder',
  description:
    'Get a notification if a trip is still open, in case you forgot to tap Canada Return.',
  off: 'Off',
  afterDays_one: 'After {{count, number}} day',
  afterDays_other: 'After {{count, number}} days',
  blocked: 'Notifications are off',
  deniedMessage: 'To get this reminder, allow notifications for this app in your phone’s settings.',
  openSettings: 'Open Settings',
  failed: 'Couldn’t set the return reminder.',
  notificationTitle: 'Back in Canada?',
  notificationBody: 'Your trip is still open. If you’re back, add the date you returned.',
};
