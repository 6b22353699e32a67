rules_version = '2';

// Whatever is not allowed here is denied, Counter included. docs/security.md describes the model.
// The limits repeat domain/common/limits.js and domain/company/roles.js, and tests/rules compares them.
service cloud.firestore {
  match /databases/{database}/documents {
    // Documents

    function getData(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    function getDataAfterBatch(collectionName, documentId) {
      return getAfter(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function areUnchanged(keys) {
      return !getChangedKeys().hasAny(keys);
    }

    // Callers

    // An ID token stays valid for an hour after its user is disabled or demoted, so User is checked.
    // minAuthTime has a default so that the app can read Metadata/format before a migration.
    function matchesToken(user) {
      return user.active == true
        && user.role == request.auth.token.role
        && user.get('minAuthTime', 0) <= request.auth.token.auth_time;
    }

    function isActiveUser() {
      return request.auth != null && matchesToken(getData('User', request.auth.uid));
    }

    // Reads the claim, so it is valid only after isActiveUser().
    function hasRole(role) {
      return request.auth.token.role == role;
    }

    function isOwner(data) {
      return data.ownerId == request.auth.uid;
    }

    function canReadOwnedDocument() {
      return isActiveUser() && (hasRole('super_admin') || isOwner(resource.data));
    }

    // After a lost response, the app reads its generated ID to learn whether the write committed, or
    // repeats a delete.
    function canAccessMissingDocument() {
      return isActiveUser() && resource == null;
    }

    function canCreateOwnedDocument() {
      return isActiveUser() && isOwner(request.resource.data);
    }

    function canUpdateOwnedDocument() {
      return isActiveUser() && isOwner(resource.data) && isOwner(request.resource.data);
    }

    function canDeleteOwnedDocument() {
      return isActiveUser() && isOwner(resource.data);
    }

    // Versions

    function getDeletionPath(collectionName, documentId) {
      return /databases/$(database)/documents/Deletion/$(collectionName + '_' + documentId);
    }

    // Denies a create that arrives after the record's deletion.
    function isNotDeleted(collectionName, documentId) {
      return resource != null || !existsAfter(getDeletionPath(collectionName, documentId));
    }

    // Denies a write from a stale copy, and a request that is late or repeated.
    function hasNextVersion() {
      return request.resource.data.version is int
        && request.resource.data.version == (resource == null ? 1 : resource.data.version + 1);
    }

    // A delete has no data, so the Deletion in its batch states the version that the caller saw.
    function canDeleteVersion(collectionName, documentId) {
      return canDeleteOwnedDocument()
        && getAfter(getDeletionPath(collectionName, documentId)).data.version
          == resource.data.get('version', 1);
    }

    // Copying a lead's name is not a save, so an editor that has the record open keeps a current version.
    function canCopyLeadName(nameKey, derivedKeys) {
      return canUpdateOwnedDocument()
        && getChangedKeys().hasOnly(derivedKeys.concat([nameKey]))
        && request.resource.data[nameKey] == getDataAfterBatch('Lead', resource.data.leadId).name
        && getDataAfterBatch('Lead', resource.data.leadId).updatedAt == request.time;
    }

    // Field types

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNullableText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isId(value) {
      return value.matches('[^/]{1,128}');
    }

    // Rules cannot iterate. join() and split() round-trip only a list of strings without a slash.
    function isStringList(value, maxCount) {
      return value is list
        && value.size() <= maxCount
        && value.join('').size() <= maxCount * 128
        && (value.size() == 0 || value.join('/').split('/') == value);
    }

    function isMoney(value) {
      return value.matches('(0|[1-9][0-9]{0,19})[.][0-9]{2}');
    }

    function isPercentage(value, maxPct) {
      return value.matches('(0|[1-9][0-9]{0,2})([.][0-9]?[1-9])?') && float(value) <= maxPct;
    }

    function isPositiveDecimal(value) {
      return value != '0' && value.matches('(0|[1-9][0-9]{0,8})([.][0-9]{0,11}[1-9])?');
    }

    function isEnteredArea(value) {
      return isPositiveDecimal(value) && value.matches('[0-9]+([.][0-9]{1,4})?');
    }

    // float() rounds 100000.000000000001 down to the limit, so the limit is compared as a string.
    function isAreaM2(value) {
      return isPositiveDecimal(value) && value.matches('100000|[0-9]{1,5}([.].*)?');
    }

    function calculateUtcMidnight(date) {
      let dateParts = date.split('-');
      return timestamp.date(int(dateParts[0]), int(dateParts[1]), int(dateParts[2]));
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && calculateUtcMidnight(value).day() == int(value.split('-')[2]);
    }

    // Prices

    function getDiscountLimitPct() {
      return hasRole('executive') ? 30 : 50;
    }

    function isAllowedDiscount(discountPct) {
      return discountPct.matches('(0|[1-9][0-9]?)([.][0-9]{0,9}[1-9])?')
        && float(discountPct) <= getDiscountLimitPct();
    }

    // The tolerance absorbs floating-point error. sendQuote repeats the check in decimal arithmetic.
    function isAllowedCombinedDiscount(linePct, quotePct) {
      let combinedPct = 100 - (100 - float(linePct)) * (100 - float(quotePct)) / 100;
      return combinedPct <= getDiscountLimitPct() + 0.000000001;
    }

    function canAccessPriceList(priceListId) {
      return hasRole('super_admin') || priceListId in getData('User', request.auth.uid).priceListIds;
    }

    function isUsablePriceList(priceList, quote) {
      return canAccessPriceList(quote.priceListId)
        && !priceList.isArchived
        && priceList.currency == quote.currency
        && priceList.startsAt <= request.time
        && (priceList.endsAt == null || request.time < priceList.endsAt);
    }

    // Collections that only the server writes

    match /User/{userId} {
      allow read: if isActiveUser() && (hasRole('super_admin') || userId == request.auth.uid);
    }

    match /Metadata/{metadataId} {
      allow get: if isActiveUser();
    }

    match /CompanySettings/{settingsId} {
      allow read: if isActiveUser();
    }

    match /Product/{productId} {
      allow read: if isActiveUser();
    }

    match /CatalogueShard/{shardId} {
      allow read: if isActiveUser();
    }

    match /PriceList/{priceListId} {
      allow read: if isActiveUser() && canAccessPriceList(priceListId);
    }

    match /QuoteSnapshot/{quoteId} {
      allow get: if canReadOwnedDocument() || canAccessMissingDocument();
    }

    match /Order/{orderId} {
      allow read: if canReadOwnedDocument();
    }

    // Collections that their owner writes

    match /Deletion/{deletionId} {
      // The record's own rule checks its owner and version. It may also be missing, so a delete can be repeated.
      function isRecordMissingAfterBatch() {
        let collectionName = deletionId.split('_')[0];
        let documentId = deletionId[collectionName.size() + 1:deletionId.size()];
        return collectionName in ['Activity', 'Attachment', 'Deck', 'Quote', 'Task']
          && !existsAfter(/databases/$(database)/documents/$(collectionName)/$(documentId));
      }

      function isValidDeletion(deletion) {
        return hasExactKeys(deletion, ['ownerId', 'version', 'deletedAt'])
          && deletion.version is int
          && deletion.deletedAt == request.time
          && isRecordMissingAfterBatch();
      }

      allow create: if canCreateOwnedDocument() && isValidDeletion(request.resource.data);
      allow update: if canUpdateOwnedDocument() && isValidDeletion(request.resource.data);
    }

    match /Lead/{leadId} {
      // lostAt dates the loss in the figures, so it is the server's time or stays as it is.
      function hasValidLossFields(lead) {
        return lead.status == 'lost'
          ? isNullableText(lead.lossReason, 200)
            && (lead.lostAt == request.time || areUnchanged(['status', 'lostAt']))
          : lead.lossReason == null && lead.lostAt == null;
      }

      function hasValidLastContact(lead) {
        return lead.lastContactAt == null || lead.lastContactAt is timestamp;
      }

      // The batch of an activity or a rejection writes these without a version. Only the server adds an open quote.
      function isValidSummaryUpdate(lead) {
        let difference = lead.openQuotes.diff(resource.data.openQuotes);
        return getChangedKeys().hasOnly(['lastContactAt', 'openQuotes'])
          && hasValidLastContact(lead)
          && difference.affectedKeys() == difference.removedKeys();
      }

      function isValidLead(lead) {
        return hasExactKeys(lead, [
            'ownerId', 'name', 'company', 'phone', 'email', 'siteAddress', 'source', 'channel', 'region',
            'status', 'lossReason', 'lostAt', 'lastContactAt', 'openQuotes', 'searchTokens', 'version',
            'createdAt', 'updatedAt'
          ])
          && hasNextVersion()
          && isText(lead.name, 1, 200)
          && isNullableText(lead.company, 200)
          && isNullableText(lead.phone, 200)
          && isNullableText(lead.email, 200)
          && isNullableText(lead.siteAddress, 200)
          && isText(lead.source, 0, 200)
          && isText(lead.channel, 0, 200)
          && isText(lead.region, 0, 200)
          && lead.status in ['new', 'contacted', 'qualified', 'won', 'lost']
          && hasValidLossFields(lead)
          && hasValidLastContact(lead)
          && isStringList(lead.searchTokens, 400)
          && lead.updatedAt == request.time;
      }

      allow read: if canReadOwnedDocument();
      allow get: if canAccessMissingDocument();
      allow create: if canCreateOwnedDocument()
        && request.resource.data.createdAt == request.time
        && request.resource.data.openQuotes == {}
        && isValidLead(request.resource.data);
      allow update: if canUpdateOwnedDocument()
        && areUnchanged(['createdAt', 'openQuotes'])
        && isValidLead(request.resource.data);
      allow update: if canUpdateOwnedDocument() && isValidSummaryUpdate(request.resource.data);
    }

    function canWriteChildOfLead() {
      return resource == null
        ? canCreateOwnedDocument() && isOwner(getData('Lead', request.resource.data.leadId))
        : canUpdateOwnedDocument() && areUnchanged(['leadId']);
    }

    match /Activity/{activityId} {
      function isValidActivity(activity) {
        return hasExactKeys(activity, ['ownerId', 'leadId', 'type', 'at', 'notes', 'outcome', 'version'])
          && hasNextVersion()
          && isNotDeleted('Activity', activityId)
          && isId(activity.leadId)
          && activity.type in ['call', 'meeting', 'site_visit']
          && activity.at is timestamp
          && isText(activity.notes, 0, 5000)
          && isNullableText(activity.outcome, 200);
      }

      allow read: if canReadOwnedDocument();
      allow get: if canAccessMissingDocument();
      allow create, update: if canWriteChildOfLead() && isValidActivity(request.resource.data);
      allow delete: if canDeleteVersion('Activity', activityId) || canAccessMissingDocument();
    }

    match /Task/{taskId} {
      function isValidTask(task) {
        return hasExactKeys(task, [
            'ownerId', 'leadId', 'leadName', 'quoteId', 'title', 'dueAt', 'done', 'doneAt', 'version'
          ])
          && hasNextVersion()
          && isNotDeleted('Task', taskId)
          && isId(task.leadId)
          && isText(task.leadName, 1, 200)
          && (task.quoteId == null || isId(task.quoteId))
          && isText(task.title, 1, 200)
          && task.dueAt is timestamp
          && task.done is bool
          && (task.done ? task.doneAt is timestamp : task.doneAt == null);
      }

      allow read: if canReadOwnedDocument();
      allow get: if canAccessMissingDocument();
      allow create, update: if canWriteChildOfLead() && isValidTask(request.resource.data);
      allow update: if canCopyLeadName('leadName', []);
      allow delete: if canDeleteVersion('Task', taskId) || canAccessMissingDocument();
    }

    // serveMedia creates an attachment with its file. It is never edited, so its version is 1 and is not stored.
    match /Attachment/{attachmentId} {
      allow read: if canReadOwnedDocument();
      allow get: if canAccessMissingDocument();
      allow delete: if canDeleteVersion('Attachment', attachmentId) || canAccessMissingDocument();
    }

    // A deck stores no price. An export validates the items, and the caller's access to the price list.
    match /Deck/{deckId} {
      function isValidDeck(deck) {
        return hasExactKeys(deck, [
            'ownerId', 'leadId', 'clientName', 'title', 'items', 'priceListId', 'version', 'updatedAt'
          ])
          && hasNextVersion()
          && isNotDeleted('Deck', deckId)
          && (deck.leadId == null || (isId(deck.leadId) && isOwner(getData('Lead', deck.leadId))))
          && isNullableText(deck.clientName, 200)
          && isText(deck.title, 1, 200)
          && deck.items is list && deck.items.size() <= 100
          && (deck.priceListId == null || isId(deck.priceListId))
          && deck.updatedAt == request.time;
      }

      allow read: if canReadOwnedDocument();
      allow get: if canAccessMissingDocument();
      allow create: if canCreateOwnedDocument() && isValidDeck(request.resource.data);
      allow update: if canUpdateOwnedDocument() && isValidDeck(request.resource.data);
      allow update: if canCopyLeadName('clientName', []);
      allow delete: if canDeleteVersion('Deck', deckId) || canAccessMissingDocument();
    }

    match /Quote/{quoteId} {
      function listEditableKeys() {
        return [
          'leadId', 'clientName', 'clientCompany',
          'siteName', 'priceListId', 'currency', 'validUntil', 'discountPct',
          'subtotal', 'total', 'taxLabel', 'taxRatePct', 'lineIds', 'previewProductIds', 'searchTokens',
          'rooms', 'extras', 'note', 'isRoundOffEnabled', 'amountPayable', 'version', 'saveId', 'updatedAt'
        ];
      }

      // sendQuote and exportQuotePdf validate the items of rooms and extras.
      function hasValidEditableFields(quote) {
        return isId(quote.leadId)
          && isText(quote.clientName, 1, 200)
          && isNullableText(quote.clientCompany, 200)
          && isText(quote.siteName, 0, 200)
          && isId(quote.priceListId)
          && isAllowedDiscount(quote.discountPct)
          && isMoney(quote.subtotal)
          && isMoney(quote.total)
          && isMoney(quote.amountPayable)
          && quote.isRoundOffEnabled is bool
          && quote.rooms is list && quote.rooms.size() <= 100
          && quote.extras is list && quote.extras.size() <= 30
          && isText(quote.note, 0, 5000)
          && isNullableText(quote.taxLabel, 200)
          && (quote.taxRatePct == null || isPercentage(quote.taxRatePct, 100))
          && isStringList(quote.lineIds, 100)
          && quote.lineIds.toSet().size() == quote.lineIds.size()
          && isStringList(quote.previewProductIds, 4)
          && isStringList(quote.searchTokens, 400)
          && isId(quote.saveId)
          && quote.updatedAt == request.time;
      }

      function hasInitialFields(quote) {
        let initialValues = {
          'status': 'draft', 'createdAt': request.time,
          'sentAt': null, 'approvedAt': null, 'rejectedAt': null, 'rejectionReason': null,
          'number': null, 'pdfUrl': null, 'orderId': null, 'orderedAt': null, 'orderCancelledAt': null,
          'supersedes': null, 'supersededBy': null, 'confirmedOrderId': null, 'confirmedOrderNumber': null
        };
        let immutableKeys = ['ownerId', 'rootQuoteId'];
        return hasExactKeys(quote, listEditableKeys().concat(immutableKeys).concat(initialValues.keys()))
          && quote.diff(initialValues).changedKeys().size() == 0;
      }

      // A chain of revisions yields one order, so a revision cannot be the root of another chain.
      // A draft cannot be a root, because it can be deleted.
      function isValidRootQuote(rootQuote, revision) {
        return isOwner(rootQuote)
          && rootQuote.rootQuoteId == null
          && rootQuote.status != 'draft'
          && rootQuote.leadId == revision.leadId;
      }

      function hasValidClient(quote) {
        return isOwner(getData('Lead', quote.leadId))
          && (quote.rootQuoteId == null || isValidRootQuote(getData('Quote', quote.rootQuoteId), quote));
      }

      // A date starts first in UTC+14.
      function isValidityWithinLimit(validUntil) {
        return isCalendarDate(validUntil)
          && calculateUtcMidnight(validUntil) <= request.time + duration.value(365 * 24 + 14, 'h');
      }

      function isValidNewDraft(quote) {
        return hasInitialFields(quote)
          && isNotDeleted('Quote', quoteId)
          && hasValidEditableFields(quote)
          && isValidityWithinLimit(quote.validUntil)
          && hasValidClient(quote)
          && isUsablePriceList(getData('PriceList', quote.priceListId), quote);
      }

      // A draft stays editable after its price list expires or is unassigned.
      function isValidDraftEdit(quote) {
        return resource.data.status == 'draft'
          && getChangedKeys().hasOnly(listEditableKeys())
          && quote.saveId != resource.data.saveId
          && hasValidEditableFields(quote)
          && (areUnchanged(['validUntil']) || isValidityWithinLimit(quote.validUntil))
          && (areUnchanged(['leadId']) || hasValidClient(quote))
          && (areUnchanged(['priceListId', 'currency']) || isUsablePriceList(getData('PriceList', quote.priceListId), quote));
      }

      // A date ends last in UTC-12, 36 hours after it starts in UTC.
      function isUnexpiredInAnyTimeZone(quote) {
        return request.time < calculateUtcMidnight(quote.validUntil) + duration.value(36, 'h');
      }

      function isTransition(fromStatus, toStatus, transitionKeys) {
        return resource.data.status == fromStatus
          && request.resource.data.status == toStatus
          && getChangedKeys().hasOnly(transitionKeys.concat(['status', 'version', 'updatedAt']));
      }

      function isValidApproval(quote) {
        return isTransition('sent', 'approved', ['approvedAt'])
          && quote.approvedAt == request.time
          && quote.confirmedOrderId == null;
      }

      function isValidRejection(quote) {
        return isTransition('sent', 'rejected', ['rejectedAt', 'rejectionReason'])
          && quote.rejectedAt == request.time
          && isNullableText(quote.rejectionReason, 5000);
      }

      // Only sendQuote and convertQuote make the other transitions.
      function isValidStatusChange(quote) {
        return (isValidApproval(quote) || isValidRejection(quote))
          && quote.updatedAt == request.time
          && isUnexpiredInAnyTimeZone(quote);
      }

      allow read: if canReadOwnedDocument();
      allow get, delete: if canAccessMissingDocument();
      allow create: if canCreateOwnedDocument() && hasNextVersion() && isValidNewDraft(request.resource.data);
      allow update: if canUpdateOwnedDocument()
        && hasNextVersion()
        && (isValidDraftEdit(request.resource.data) || isValidStatusChange(request.resource.data));
      allow update: if canCopyLeadName('clientName', ['clientCompany', 'searchTokens'])
        && request.resource.data.clientCompany == getDataAfterBatch('Lead', resource.data.leadId).company
        && resource.data.status == 'draft'
        && isStringList(request.resource.data.searchTokens, 400);
      allow delete: if canDeleteVersion('Quote', quoteId) && resource.data.status == 'draft';
    }

    // A batch may read 20 distinct documents, so these rules read only documents that all lines share.
    match /QuoteLine/{lineId} {
      function isNetRate(netRate) {
        return hasExactKeys(netRate, ['amount', 'unit'])
          && isMoney(netRate.amount)
          && netRate.unit in ['m2', 'sqft', 'box'];
      }

      function hasValidLineFields(line) {
        return hasExactKeys(line, [
            'ownerId', 'quoteId', 'productId', 'priceListId', 'unitPrice', 'previousUnitPrice', 'roomName',
            'measurement', 'areaM2', 'wastePct', 'discountPct', 'boxCoverageM2', 'piecesPerBox', 'boxes',
            'lineTotal', 'roomId', 'surface', 'enteredBoxes', 'netRate', 'alternativeToLineId'
          ])
          && (line.previousUnitPrice == null || isMoney(line.previousUnitPrice))
          && isText(line.roomName, 0, 200)
          && hasExactKeys(line.measurement, ['unit', 'area', 'surfaces'])
          && line.measurement.unit in ['m2', 'sqft']
          && isEnteredArea(line.measurement.area)
          && line.measurement.surfaces is list && line.measurement.surfaces.size() <= 30
          && isAreaM2(line.areaM2)
          && isPercentage(line.wastePct, 30)
          && isAllowedDiscount(line.discountPct)
          && isPositiveDecimal(line.boxCoverageM2)
          && line.piecesPerBox is int && line.piecesPerBox > 0
          && line.boxes is int && line.boxes > 0
          && isMoney(line.lineTotal)
          && (line.roomId == null || isId(line.roomId))
          && (line.surface == null || line.surface.kind in ['floor', 'wall', 'skirting', 'other', 'pooled'])
          && (line.enteredBoxes == null || line.enteredBoxes == line.boxes)
          && (line.netRate == null || isNetRate(line.netRate))
          && (line.alternativeToLineId == null || isId(line.alternativeToLineId));
      }

      // updatedAt shows that the same batch saves the quote, so no line changes without a new version.
      function isDraftSavedInBatch(quote) {
        return isOwner(quote) && quote.status == 'draft' && quote.updatedAt == request.time;
      }

      function hasListPrice(line, quote) {
        let priceList = getData('PriceList', quote.priceListId);
        return isUsablePriceList(priceList, quote) && line.unitPrice == priceList.prices[line.productId];
      }

      function isValidLine(line, isPriceUnchanged) {
        let quote = getDataAfterBatch('Quote', line.quoteId);
        return isDraftSavedInBatch(quote)
          && lineId in quote.lineIds
          && line.priceListId == quote.priceListId
          && (isPriceUnchanged || hasListPrice(line, quote))
          && hasValidLineFields(line)
          && isAllowedCombinedDiscount(line.discountPct, quote.discountPct);
      }

      // Only a draft can be deleted, so this never holds for a line of a quote in another status.
      function isQuoteDeleted(line) {
        return !existsAfter(/databases/$(database)/documents/Quote/$(line.quoteId));
      }

      function isRemovedFromDraft(line) {
        let quote = getDataAfterBatch('Quote', line.quoteId);
        return isDraftSavedInBatch(quote) && !(lineId in quote.lineIds);
      }

      allow read: if canReadOwnedDocument();
      allow get, delete: if canAccessMissingDocument();
      allow create: if canCreateOwnedDocument() && isValidLine(request.resource.data, false);
      allow update: if canUpdateOwnedDocument()
        && areUnchanged(['quoteId'])
        && isValidLine(request.resource.data, areUnchanged(['productId', 'priceListId', 'unitPrice']));
      allow delete: if canDeleteOwnedDocument()
        && (isQuoteDeleted(resource.data) || isRemovedFromDraft(resource.data));
    }
  }
}
