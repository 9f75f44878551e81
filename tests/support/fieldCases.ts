import { MAX_LABEL_LENGTH } from '@/domain/records/plannedTrip';
import { MAX_EXCLUDED_PERIOD_COUNT } from '@/domain/records/profile';
import {
  DOCUMENT_CATEGORIES,
  MAX_THUMBNAIL_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/records/scannedDocument';
import { MAX_NOTE_LENGTH, TRIP_REASONS } from '@/domain/records/trip';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/records/user';

const period = { startDate: '2020-01-01', endDate: '2020-01-31' };
const createPeriods = (count) => Array(count).fill(period);
const allQuestionIds = Array.from({ length: 100 }, (_, index) => index + 1);

function createTextCase(maxLength) {
  return {
    valid: ['a'.repeat(maxLength), 'é'.repeat(maxLength), '🚚'.repeat(maxLength / 2)],
    invalid: ['a'.repeat(maxLength + 1), 5],
  };
}

/** Boundary values on which the yup schemas and `firestore.rules` must agree. */
export const FIELD_CASES = [
  ['user', 'email', createTextCase(320)],
  ['user', 'displayName', createTextCase(MAX_DISPLAY_NAME_LENGTH)],
  ['user', 'historyConfirmedFrom', { valid: [null], invalid: [true, '2020-1-1'] }],
  ['user', 'safetyMarginDays', { valid: [0, 365], invalid: [-1, 366, 1.5] }],
  ['user', 'expectedReturn', { valid: [null], invalid: [{ tripId: 'trip' }] }],
  ['profile', 'prStartDate', { valid: ['2020-02-29'], invalid: [null, '2020-13-01', '2020-1-1'] }],
  ['profile', 'temporaryStartDate', { valid: [null], invalid: ['2020-01-01x'] }],
  [
    'profile',
    'excludedPeriods',
    {
      valid: [[], createPeriods(MAX_EXCLUDED_PERIOD_COUNT)],
      invalid: [
        createPeriods(MAX_EXCLUDED_PERIOD_COUNT + 1),
        [...createPeriods(MAX_EXCLUDED_PERIOD_COUNT - 1), { ...period, endDate: 'soon' }],
      ],
    },
  ],
  ['profile', 'defaultReason', { valid: [null], invalid: ['ADMIN'] }],
  ['profile', 'historyUnconfirmedBefore', { valid: ['2020-02-29'], invalid: [null, true] }],
  ['trips', 'departureAt', { valid: ['2023-05-01T23:59:59+05:30'], invalid: ['2023-05-01', ''] }],
  ['trips', 'returnAt', { valid: [null], invalid: ['2023-05-01T09:00:00Z'] }],
  ['trips', 'destination', { valid: ['MX'], invalid: ['us', 'USA'] }],
  ['trips', 'method', { valid: ['TAP', 'MANUAL'], invalid: ['IMPORT'] }],
  ['trips', 'reason', { valid: [null, ...TRIP_REASONS], invalid: ['ADMIN'] }],
  ['trips', 'note', createTextCase(MAX_NOTE_LENGTH)],
  ['crossings', 'tripId', { valid: ['a'.repeat(128)], invalid: ['', 'a'.repeat(129)] }],
  ['crossings', 'direction', { valid: ['EXIT_CANADA', 'ENTER_CANADA'], invalid: ['NORTH'] }],
  ['crossings', 'tappedAt', { valid: [0], invalid: [null, 1.5] }],
  ['crossings', 'latitude', { valid: [null, -90, 90], invalid: [90.1, -90.1] }],
  ['crossings', 'longitude', { valid: [null, -180, 180], invalid: [180.1, -180.1] }],
  ['crossings', 'accuracyM', { valid: [null, 0, 4.5], invalid: [-1] }],
  ['crossings', 'locationSource', { valid: ['GPS', 'NONE'], invalid: [null] }],
  ['plannedTrips', 'label', createTextCase(MAX_LABEL_LENGTH)],
  ['documents', 'title', createTextCase(MAX_TITLE_LENGTH)],
  ['documents', 'category', { valid: DOCUMENT_CATEGORIES, invalid: ['VISA'] }],
  ['documents', 'pageCount', { valid: [1], invalid: [0] }],
  ['documents', 'thumbnailBase64', createTextCase(MAX_THUMBNAIL_LENGTH)],
  ['documents', 'remotePath', { valid: [null, 'a'.repeat(300)], invalid: ['a'.repeat(301)] }],
  ['sessions', 'mode', { valid: ['ALL', 'RANDOM20', 'MISSED'], invalid: ['EXAM'] }],
  [
    'sessions',
    'questionIds',
    { valid: [allQuestionIds], invalid: [[], [0], [101], ['1'], [...allQuestionIds, 1]] },
  ],
  ['sessions', 'chosenIndexes', { valid: [[], Array(100).fill(3)], invalid: [[4]] }],
  ['sessions', 'finishedAt', { valid: [null], invalid: ['later'] }],
  ['reports', 'eligibleDays', { valid: [0], invalid: [-1, 0.5] }],
  ['reports', 'documentId', { valid: [null], invalid: [''] }],
];
