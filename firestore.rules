rules_version = '2';

// Anything that no rule allows is denied. The field rules mirror src/domain/records/.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function canWrite(userId) {
      return isOwner(userId)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    // Field types

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 128) && value != '';
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isDateTime(value) {
      return isDate(value[0:10])
        && value.matches('.{10}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][+-][0-9]{2}:[0-5][0-9]');
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isNumberBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isListOf(value, allowedItems) {
      return value is list && value.size() <= 100 && value.hasOnly(allowedItems);
    }

    function isReason(value) {
      return value in [null, 'TRANSPORTATION_JOB', 'BUSINESS', 'SELF_EMPLOYED_BUSINESS',
        'WORKING_HOLIDAY', 'STUDY', 'TOURISM', 'FAMILY', 'OTHER'];
    }

    function isPeriodOrAbsent(periods, index) {
      return index >= periods.size() || (periods[index].size() == 2
        && isDate(periods[index].startDate) && isDate(periods[index].endDate));
    }

    // The rules language has no loops.
    function isPeriodList(periods) {
      return periods is list && periods.size() <= 10
        && isPeriodOrAbsent(periods, 0) && isPeriodOrAbsent(periods, 1)
        && isPeriodOrAbsent(periods, 2) && isPeriodOrAbsent(periods, 3)
        && isPeriodOrAbsent(periods, 4) && isPeriodOrAbsent(periods, 5)
        && isPeriodOrAbsent(periods, 6) && isPeriodOrAbsent(periods, 7)
        && isPeriodOrAbsent(periods, 8) && isPeriodOrAbsent(periods, 9);
    }

    // Records. Reading a missing field is an error, which denies the write.

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function isUser(data) {
      return hasOnlyFields(data, ['email', 'displayName', 'createdAt', 'historyConfirmedFrom',
          'safetyMarginDays', 'expectedReturn'])
        && isText(data.email, 320)
        && isText(data.displayName, 60)
        && isDateTime(data.createdAt)
        && (data.historyConfirmedFrom == null || isDate(data.historyConfirmedFrom))
        && isCount(data.safetyMarginDays) && data.safetyMarginDays <= 365
        && (data.expectedReturn == null || (data.expectedReturn.size() == 2
          && isId(data.expectedReturn.tripId) && isDate(data.expectedReturn.date)));
    }

    function isProfile(data) {
      return hasOnlyFields(data, ['prStartDate', 'temporaryStartDate', 'excludedPeriods',
          'defaultReason', 'historyUnconfirmedBefore'])
        && isDate(data.prStartDate)
        && (data.temporaryStartDate == null || isDate(data.temporaryStartDate))
        && isPeriodList(data.excludedPeriods)
        && isReason(data.defaultReason)
        && isDate(data.historyUnconfirmedBefore);
    }

    function isTrip(data) {
      return hasOnlyFields(data,
          ['departureAt', 'returnAt', 'destination', 'method', 'reason', 'note'])
        && isDateTime(data.departureAt)
        && (data.returnAt == null || isDateTime(data.returnAt))
        && data.destination.matches('[A-Z]{2}')
        && data.method in ['TAP', 'MANUAL']
        && isReason(data.reason)
        && isText(data.note, 200);
    }

    function isCrossing(data) {
      return hasOnlyFields(data, ['tripId', 'direction', 'occurredAt', 'tappedAt', 'latitude',
          'longitude', 'accuracyM', 'locationSource'])
        && isId(data.tripId)
        && data.direction in ['EXIT_CANADA', 'ENTER_CANADA']
        && isDateTime(data.occurredAt)
        && data.tappedAt is int
        && (data.latitude == null || isNumberBetween(data.latitude, -90, 90))
        && (data.longitude == null || isNumberBetween(data.longitude, -180, 180))
        && (data.accuracyM == null || (data.accuracyM is number && data.accuracyM >= 0))
        && data.locationSource in ['GPS', 'NONE'];
    }

    function isPlannedTrip(data) {
      return hasOnlyFields(data, ['startDate', 'endDate', 'label'])
        && isDate(data.startDate)
        && isDate(data.endDate)
        && isText(data.label, 60);
    }

    function isScannedDocument(data) {
      return hasOnlyFields(data, ['title', 'category', 'pageCount', 'sizeBytes',
          'thumbnailBase64', 'remotePath', 'createdAt'])
        && isText(data.title, 80) && data.title != ''
        && data.category in ['PASSPORT', 'PR_CARD', 'TRAVEL', 'WORK', 'OTHER']
        && isCount(data.pageCount) && data.pageCount >= 1
        && isCount(data.sizeBytes)
        && (data.thumbnailBase64 == null || isText(data.thumbnailBase64, 40000))
        && (data.remotePath == null || isText(data.remotePath, 300))
        && isDateTime(data.createdAt);
    }

    function getQuestionIds() {
      return [
        1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20,
        21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40,
        41, 42, 43, 44, 45, 46, 47, 48, 49, 50, 51, 52, 53, 54, 55, 56, 57, 58, 59, 60,
        61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72, 73, 74, 75, 76, 77, 78, 79, 80,
        81, 82, 83, 84, 85, 86, 87, 88, 89, 90, 91, 92, 93, 94, 95, 96, 97, 98, 99, 100
      ];
    }

    function isPracticeSession(data) {
      return hasOnlyFields(data,
          ['mode', 'questionIds', 'chosenIndexes', 'startedAt', 'finishedAt'])
        && data.mode in ['ALL', 'RANDOM20', 'MISSED']
        && isListOf(data.questionIds, getQuestionIds()) && data.questionIds.size() >= 1
        && isListOf(data.chosenIndexes, [0, 1, 2, 3])
        && isDateTime(data.startedAt)
        && (data.finishedAt == null || isDateTime(data.finishedAt));
    }

    function isReport(data) {
      return hasOnlyFields(data, ['rangeStart', 'rangeEnd', 'eligibleDays', 'absenceDays',
          'generatedAt', 'documentId'])
        && isDate(data.rangeStart)
        && isDate(data.rangeEnd)
        && isCount(data.eligibleDays)
        && isCount(data.absenceDays)
        && isDateTime(data.generatedAt)
        && (data.documentId == null || isId(data.documentId));
    }

    function isTombstone(data) {
      return data.deleted && hasOnlyFields(data, []);
    }

    function isLiveRecord(collectionName, data) {
      return !data.deleted && (
        (collectionName == 'trips' && isTrip(data))
        || (collectionName == 'crossings' && isCrossing(data))
        || (collectionName == 'profile' && isProfile(data))
        || (collectionName == 'plannedTrips' && isPlannedTrip(data))
        || (collectionName == 'documents' && isScannedDocument(data))
        || (collectionName == 'sessions' && isPracticeSession(data))
        || (collectionName == 'reports' && isReport(data)));
    }

    // Versions. The order is that of `hasPrecedence` in src/store/records/versions.ts.

    function hasPrecedence(data, current) {
      return data.deleted == current.deleted ? data.updatedAt > current.updatedAt : data.deleted;
    }

    // A client repeats a write whose reply it did not receive.
    function isRepeated(data, current) {
      return data.diff(current).affectedKeys().hasOnly(['syncedAt']);
    }

    function isAcceptedVersion(data, id) {
      return data.id == id && isId(id)
        && data.updatedAt is int
        && data.deleted is bool
        && data.syncedAt == request.time
        && (resource == null || hasPrecedence(data, resource.data)
          || isRepeated(data, resource.data));
    }

    // Paths. No record can be deleted outright: its tombstone keeps it from being written again.

    match /deletedAccounts/{userId} {
      allow get: if isOwner(userId);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if canWrite(userId)
        && isAcceptedVersion(request.resource.data, userId)
        && (isTombstone(request.resource.data)
          || (!request.resource.data.deleted && isUser(request.resource.data)));

      match /{collectionName}/{id} {
        function isRecordCollection() {
          return collectionName in
            ['profile', 'trips', 'crossings', 'plannedTrips', 'documents', 'sessions', 'reports'];
        }

        allow read: if isOwner(userId) && isRecordCollection();
        allow create, update: if canWrite(userId) && isRecordCollection()
          && isAcceptedVersion(request.resource.data, id)
          && (isTombstone(request.resource.data)
            || isLiveRecord(collectionName, request.resource.data));
      }

      // Every batch of records also writes this document, so batches commit in `syncedAt` order.
      match /sync/lastBatch {
        allow create, update: if canWrite(userId)
          && request.resource.data == { 'syncedAt': request.time }
          && (resource == null || request.time > resource.data.syncedAt);
      }

      match /documents/{id}/chunks/{index} {
        // An upload can reach the server before its record does.
        function isParentDeleted() {
          let parent = /databases/$(database)/documents/users/$(userId)/documents/$(id);
          return exists(parent) && get(parent).data.deleted;
        }

        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId) && !isParentDeleted()
          && request.resource.data.keys().hasOnly(['data'])
          && request.resource.data.data is bytes
          && request.resource.data.data.size() <= 900000;
        allow delete: if canWrite(userId);
      }
    }
  }
}
