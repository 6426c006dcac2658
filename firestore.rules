rules_version = '2';

// A client writes only documents that it owns, with every field checked. Roles, counts, member
// lists and states are written by Cloud Functions, which bypass these rules. Whatever no rule
// allows is denied. The numeric limits mirror functions/domain/limits.js.
//
// Production allows 10 document lookups per request; no rule below reads more than 3 documents.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so every write checks the marker.
    function canWriteAs(userId) {
      return isUser(userId) && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    // Participation and club member ids have the form {parentId}_{userId}.
    function isOwnMembershipId(documentId) {
      return documentId.matches('.+_' + request.auth.uid);
    }

    // Lookups

    // Returns an empty map for a missing document.
    function getData(documentPath) {
      return exists(documentPath) ? get(documentPath).data : {};
    }

    function getRun(runId) {
      return getData(/databases/$(database)/documents/runs/$(runId));
    }

    function getOwnParticipationState(runId) {
      let participationId = runId + '_' + request.auth.uid;
      return getData(/databases/$(database)/documents/participations/$(participationId))
        .get('state', null);
    }

    function getOwnFriendIds() {
      return getData(/databases/$(database)/documents/friendLists/$(request.auth.uid))
        .get('friendIds', []);
    }

    function getOwnClubRole(clubId) {
      let memberId = clubId + '_' + request.auth.uid;
      let member = getData(/databases/$(database)/documents/clubMembers/$(memberId));
      return member.get('state', null) == 'active' ? member.role : null;
    }

    function getConversation(conversationId) {
      return getData(/databases/$(database)/documents/conversations/$(conversationId));
    }

    function isConversationMember(conversationId) {
      return request.auth.uid in getConversation(conversationId).get('memberIds', []);
    }

    // Values

    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && value.size() <= maxLength
        && !value.matches('[\\s\\v\\p{Z}\\x{FEFF}]*');
    }

    function isUuid(value) {
      return value.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    // Bounds the cost of one query on the collections that every user can list.
    function hasQueryLimit() {
      return request.query.limit is int && request.query.limit <= 500;
    }

    // Profiles

    match /profiles/{userId} {
      function isPhotoUrl(value) {
        return value == null
          || (isText(value, 1, 20000) && value.matches('data:image/jpeg;base64,[A-Za-z0-9+/]+=*'));
      }

      function isCityId(value) {
        return isText(value, 1, 60) && value.matches('[a-z0-9-]+');
      }

      function isPace(value) {
        return value == null || (value is int && value >= 180 && value <= 720);
      }

      function isValidProfile(profile) {
        return profile.keys().hasAll(['displayName', 'homeCity', 'createdAt'])
          && profile.keys().hasOnly([
            'displayName', 'photoUrl', 'homeCity', 'homeCityId', 'paceMinSecPerKm',
            'isSearchable', 'createdAt'
          ])
          && isText(profile.displayName, 2, 40)
          && isText(profile.homeCity, 1, 80)
          && isCityId(profile.get('homeCityId', 'berlin'))
          && isPhotoUrl(profile.get('photoUrl', null))
          && isPace(profile.get('paceMinSecPerKm', null))
          && profile.get('isSearchable', true) is bool;
      }

      allow get: if isSignedIn();
      allow create: if canWriteAs(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if canWriteAs(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;

      match /blocks/{blockedUserId} {
        allow read: if isUser(userId);
      }

      match /conversationStates/{conversationId} {
        function isValidConversationState(state) {
          let lastReadAt = state.get('lastReadAt', request.time);
          return state.keys().hasOnly(['lastReadAt', 'isMuted'])
            && lastReadAt is timestamp
            && lastReadAt <= request.time
            && state.get('isMuted', false) is bool;
        }

        allow read: if isUser(userId);
        allow create, update: if canWriteAs(userId)
          && isValidConversationState(request.resource.data)
          && isConversationMember(conversationId);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if canWriteAs(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && request.resource.data.get('readAt', null) == request.time;
      }
    }

    match /pushSettings/{userId} {
      // Rules have no loops. Only a list of strings survives the join and the split unchanged.
      function isTokenList(tokens) {
        return tokens is list
          && tokens.size() <= 10
          && (tokens.size() == 0
            || (tokens.join(' ').split(' ') == tokens
              && tokens.join(' ').matches('\\S{1,512}( \\S{1,512})*')));
      }

      function isValidPushSettings(settings) {
        return settings.keys().hasOnly([
            'userId', 'runs', 'messages', 'friends', 'isPermissionGranted', 'deviceTokens'
          ])
          && settings.get('userId', null) == userId
          && settings.get('runs', false) is bool
          && settings.get('messages', false) is bool
          && settings.get('friends', false) is bool
          && settings.get('isPermissionGranted', false) is bool
          && isTokenList(settings.get('deviceTokens', []));
      }

      allow get: if isUser(userId);
      allow create, update: if canWriteAs(userId) && isValidPushSettings(request.resource.data);
    }

    match /deletedUsers/{userId} {
      allow get: if isUser(userId);
    }

    // Runs

    function isHost(run) {
      return run.hostId == request.auth.uid;
    }

    // The part of a run's audience that a query can prove from its filters alone.
    function isListedForCaller(run) {
      return run.visibility in ['open', 'request']
        || isHost(run)
        || (run.visibility == 'friends' && run.hostId in getOwnFriendIds());
    }

    function canSeeRun(runId, run) {
      return isListedForCaller(run) || getOwnParticipationState(runId) in ['invited', 'going'];
    }

    match /runs/{runId} {
      allow get: if isSignedIn() && (resource == null || canSeeRun(runId, resource.data));
      allow list: if isSignedIn() && hasQueryLimit() && isListedForCaller(resource.data);

      match /private/meeting {
        allow get: if isSignedIn()
          && (getOwnParticipationState(runId) == 'going' || isHost(getRun(runId)));
      }
    }

    // The template holds the exact meeting point.
    match /runSeries/{seriesId} {
      allow get: if isUser(resource.data.hostId);
    }

    match /participations/{participationId} {
      function canReadParticipation(participation) {
        let runId = participation.runId;
        return (participation.state == 'going' && canSeeRun(runId, getRun(runId)))
          || isHost(getRun(runId));
      }

      allow get: if isSignedIn() && resource == null && isOwnMembershipId(participationId);
      allow read: if isUser(resource.data.userId);
      allow read: if isSignedIn() && canReadParticipation(resource.data);
    }

    // Friends

    match /friendships/{friendshipId} {
      allow get: if isSignedIn() && resource == null && request.auth.uid in friendshipId.split('_');
      allow read: if isUser(resource.data.requesterId) || isUser(resource.data.addresseeId);
    }

    match /friendLists/{userId} {
      allow get: if isUser(userId);
    }

    // Clubs

    match /clubs/{clubId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && hasQueryLimit();
    }

    match /clubMembers/{memberId} {
      function canReadClubMember(member) {
        let role = getOwnClubRole(member.clubId);
        return role == 'admin' || (role == 'member' && member.state == 'active');
      }

      allow get: if isSignedIn() && resource == null && isOwnMembershipId(memberId);
      allow read: if isUser(resource.data.userId);
      allow read: if isSignedIn() && canReadClubMember(resource.data);
    }

    // Chat

    match /conversations/{conversationId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function isValidMessage(message) {
          let fields = ['conversationId', 'senderId', 'body', 'kind', 'sentAt', 'clientId'];
          return message.keys().hasAll(fields)
            && message.keys().hasOnly(fields)
            && message.conversationId == conversationId
            && message.clientId == messageId
            && isUuid(messageId)
            && message.kind == 'user'
            && message.sentAt == request.time
            && isText(message.body, 1, 1000);
        }

        allow read: if isSignedIn() && isConversationMember(conversationId);
        // A repeated send is denied like a non-member's send. The sender tells the two apart by
        // getting the message, also after leaving the chat.
        allow get: if isSignedIn()
          && (resource == null ? isUuid(messageId) : isUser(resource.data.senderId));
        allow create: if isValidMessage(request.resource.data)
          && canWriteAs(request.resource.data.senderId)
          && isConversationMember(conversationId)
          && !getConversation(conversationId).get('isReadOnly', false);
      }
    }
  }
}
