rules_version = '2';

// Whatever has no `allow` here is denied. That includes every client write to a group and all
// client access to achievements, deletedAccounts, failedJoins and sentMessages. Each writable
// document lists its fields, so no client can store a premium, entitlement or role field.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    // The pattern counts code points, as the app's schemas do. size() counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value == value.trim()
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,64}');
    }

    function getCallerProfilePath() {
      return /databases/$(database)/documents/profiles/$(request.auth.uid);
    }

    function getMemberIds(groupId) {
      return get(/databases/$(database)/documents/groups/$(groupId)).data.memberIds;
    }

    function isGroupMember(groupId) {
      return isSignedIn() && request.auth.uid in getMemberIds(groupId);
    }

    match /profiles/{userId} {
      function isValidLink(link) {
        return hasExactFields(link, ['platform', 'handle'])
          && link.platform in ['instagram', 'tiktok', 'youtube', 'x', 'strava']
          && link.handle.matches('\\w[\\w.-]{0,29}');
      }

      // The rules language has no loops.
      function areValidLinks(links) {
        return links is list && links.size() <= 5
          && (links.size() < 1 || isValidLink(links[0]))
          && (links.size() < 2 || isValidLink(links[1]))
          && (links.size() < 3 || isValidLink(links[2]))
          && (links.size() < 4 || isValidLink(links[3]))
          && (links.size() < 5 || isValidLink(links[4]));
      }

      function isValidProfile(profile) {
        return hasExactFields(profile,
            ['displayName', 'country', 'level', 'socialLinks', 'blockedUserIds'])
          && isText(profile.displayName, 3, 24)
          && profile.country.matches('[A-Z]{2}')
          && profile.level in ['beginner', 'intermediate', 'advanced']
          && areValidLinks(profile.socialLinks)
          && profile.blockedUserIds is list && profile.blockedUserIds.size() <= 1000;
      }

      allow get: if isCaller(userId);
      allow create: if isCaller(userId) && isValidProfile(request.resource.data)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
      allow update: if isCaller(userId) && isValidProfile(request.resource.data);
    }

    match /leaderboard/{entryId} {
      // ISO 8601: week 1 is the week of 4 January, and weeks start on Monday.
      function getWeekStart(periodKey) {
        let january4 = timestamp.date(int(periodKey[0:4]), 1, 4);
        let dayOffset = (int(periodKey[6:8]) - 1) * 7 - (january4.dayOfWeek() - 1);
        return january4 + duration.value(dayOffset, 'd');
      }

      // No camera-counted workout is older than the start of `all`.
      function getPeriodStart(entry) {
        return entry.period == 'week' ? getWeekStart(entry.periodKey)
          : entry.period == 'month'
            ? timestamp.date(int(entry.periodKey[0:4]), int(entry.periodKey[5:7]), 1)
          : timestamp.date(2025, 1, 1);
      }

      // A week belongs to the year of its Thursday, which rules out W00 and most W53s.
      function isWeekKey(periodKey) {
        return periodKey.matches('2[0-9]{3}-W[0-9]{2}')
          && (getWeekStart(periodKey) + duration.value(3, 'd')).year() == int(periodKey[0:4]);
      }

      function hasBegunPeriod(entry) {
        return ((entry.period == 'week' && isWeekKey(entry.periodKey))
            || (entry.period == 'month' && entry.periodKey.matches('2[0-9]{3}-(0[1-9]|1[0-2])'))
            || (entry.period == 'all' && entry.periodKey == 'all'))
          && getPeriodStart(entry) <= request.time;
      }

      function countBegunDays(entry) {
        let elapsedMs = request.time.toMillis() - getPeriodStart(entry).toMillis();
        return math.floor(elapsedMs / 86400000) + 1;
      }

      function getEntryFields() {
        return ['userId', 'displayName', 'country', 'level', 'metric', 'period', 'periodKey',
          'value', 'lastSessionId', 'updatedAt'];
      }

      function isValidMax(entry) {
        return entry.metric == 'maxReps'
          && hasExactFields(entry, getEntryFields())
          && entry.value <= 200;
      }

      // A write changes the subtotal of one install, and the total by the same amount.
      function isValidTotal(entry, previous) {
        return entry.metric == 'totalReps'
          && hasExactFields(entry, getEntryFields().concat(['subtotals', 'lastInstallId']))
          && isId(entry.lastInstallId)
          && entry.subtotals.size() <= 500
          && entry.subtotals.diff(previous.subtotals).affectedKeys().hasOnly([entry.lastInstallId])
          && entry.subtotals[entry.lastInstallId] - previous.subtotals.get(entry.lastInstallId, 0)
            == entry.value - previous.value
          && entry.value <= 10000 * countBegunDays(entry);
      }

      // A deleted account has no profile, so its unexpired token cannot restore an entry.
      function matchesCallerProfile(entry) {
        let profile = get(getCallerProfilePath()).data;
        return entry.displayName == profile.displayName
          && entry.country == profile.country
          && entry.level == profile.level;
      }

      function isValidEntry(entry, previous) {
        return isCaller(entry.userId)
          && entryId == entry.userId + '_' + entry.metric + '_' + entry.periodKey
          && entry.value is int && entry.value > previous.value
          && entry.updatedAt == request.time
          && isId(entry.lastSessionId)
          && hasBegunPeriod(entry)
          && (isValidMax(entry) || isValidTotal(entry, previous))
          && matchesCallerProfile(entry);
      }

      allow read: if isSignedIn();
      allow create: if isValidEntry(request.resource.data, {'value': 0, 'subtotals': {}});
      allow update: if isValidEntry(request.resource.data, resource.data);
    }

    match /groups/{groupId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function isValidText(message) {
          return message.kind == 'text'
            && hasExactFields(message, ['kind', 'senderId', 'text', 'createdAt'])
            && isText(message.text, 1, 500);
        }

        function isValidCheer(message) {
          return message.kind == 'cheer'
            && hasExactFields(message, ['kind', 'senderId', 'recipientId', 'createdAt'])
            && message.recipientId != message.senderId
            && message.recipientId in getMemberIds(groupId);
        }

        function isUnderRateLimit() {
          let windowPath = /databases/$(database)/documents/sentMessages/$(request.auth.uid);
          return !exists(windowPath)
            || get(windowPath).data.count < 30
            || get(windowPath).data.expiresAt <= request.time;
        }

        allow read: if isGroupMember(groupId);
        allow create: if isCaller(request.resource.data.senderId) && isGroupMember(groupId)
          && request.resource.data.createdAt == request.time
          && (isValidText(request.resource.data) || isValidCheer(request.resource.data))
          && isUnderRateLimit();
        allow delete: if isCaller(resource.data.senderId);
      }
    }

    match /notifications/{notificationId} {
      allow read, delete: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    match /reports/{reportId} {
      // A report quotes the message, so the evidence outlives the message's deletion.
      function quotesMessage(report) {
        let message = get(
          /databases/$(database)/documents/groups/$(report.groupId)/messages/$(report.messageId)
        ).data;
        return report.senderId == message.senderId && report.text == message.get('text', null);
      }

      function isValidReport(report) {
        return hasExactFields(report,
            ['reporterId', 'groupId', 'messageId', 'senderId', 'text', 'reason', 'createdAt'])
          && report.reason in ['spam', 'harassment', 'inappropriate']
          && report.createdAt == request.time
          && isGroupMember(report.groupId)
          && quotesMessage(report);
      }

      allow create: if isCaller(request.resource.data.reporterId)
        && isValidReport(request.resource.data);
    }
  }
}
