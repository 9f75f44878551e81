import type { InferType } from 'yup';

import { crossingSchema } from './crossing';
import { plannedTripSchema } from './plannedTrip';
import { practiceSessionSchema } from './practiceSession';
import { profileSchema } from './profile';
import { reportSchema } from './report';
import { scannedDocumentSchema } from './scannedDocument';
import { tripSchema } from './trip';
import { userSchema } from './user';

/** Every collection listed here is stored on the phone and synced. */
export const RECORD_SCHEMAS = {
  user: userSchema,
  profile: profileSchema,
  trips: tripSchema,
  crossings: crossingSchema,
  plannedTrips: plannedTripSchema,
  documents: scannedDocumentSchema,
  sessions: practiceSessionSchema,
  reports: reportSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordOf<Name extends CollectionName> = InferType<(typeof RECORD_SCHEMAS)[Name]>;

/** What remains of a deleted record. `updatedAt` is in epoch milliseconds. */
export interface Tombstone {
  id: string;
  updatedAt: number;
  deleted: true;
}

export type VersionedRecord<Name extends CollectionName = CollectionName> =
  (RecordOf<Name> & { updatedAt: number; deleted: false }) | Tombstone;

/** The effect of one user event. It is stored whole or not at all. */
export interface RecordChanges {
  upsert?: { [Name in CollectionName]?: RecordOf<Name>[] };
  remove?: { [Name in CollectionName]?: string[] };
}
