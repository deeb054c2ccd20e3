rules_version = '2';

// Whatever is not matched here is the server's alone: no client reads or writes it.
// The limits repeat those in packages/contracts, and the tests hold the two together.
service cloud.firestore {
  match /databases/{database}/documents {
    function userPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function dataOf(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // An ID token outlives its account by an hour, so only the user's document proves one.
    function hasAccount() {
      return request.auth != null && exists(userPath());
    }

    function isUser(uid) {
      return hasAccount() && request.auth.uid == uid;
    }

    function membershipPath(orgId) {
      return /databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid);
    }

    function isMemberOf(orgId) {
      return hasAccount() && exists(membershipPath(orgId));
    }

    function isOwnerOf(orgId) {
      return isMemberOf(orgId) && get(membershipPath(orgId)).data.role == 'owner';
    }

    // A recording or a folder is in the library of its owner, and of everyone in its space.
    function isInMyLibrary(item) {
      return isUser(item.ownerId) || (item.spaceId != null && isMemberOf(item.orgId));
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function changedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, maxLength) {
      return value is string
        && value.size() <= maxLength
        && !value.matches('[\\p{Z}\\p{Cc}\\p{Cf}]*');
    }

    function isName(value) {
      return isText(value, 60);
    }

    function isMoment(value) {
      return value is int && value >= 0;
    }

    match /users/{uid} {
      // Needs no account, so that an open app sees the document go when the account is deleted.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow update: if isUser(uid)
        && changedFields().hasOnly(['displayName'])
        && isName(request.resource.data.displayName);

      match /inbox/{itemId} {
        allow read: if isUser(uid);
        allow update: if isUser(uid)
          && changedFields().hasOnly(['read'])
          && request.resource.data.read is bool;
      }
    }

    match /organizations/{orgId} {
      allow get: if isMemberOf(orgId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isMemberOf(resource.data.orgId);
    }

    match /spaces/{spaceId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /invitations/{invitationId} {
      allow read: if hasAccount()
        && (resource.data.email == get(userPath()).data.email || isOwnerOf(resource.data.orgId));
    }

    match /folders/{folderId} {
      function isWhereIMayFile(folder) {
        return folder.spaceId == null
          ? folder.orgId == null
          : isMemberOf(folder.orgId) && dataOf('spaces', folder.spaceId).orgId == folder.orgId;
      }

      function isMyValidFolder(folder) {
        return isUser(folder.ownerId) && isName(folder.name) && isWhereIMayFile(folder);
      }

      allow read: if isInMyLibrary(resource.data);
      allow create: if isMyValidFolder(request.resource.data)
        && hasExactly(['ownerId', 'orgId', 'spaceId', 'name', 'createdAt'])
        && request.resource.data.createdAt == request.time;
      allow update: if isMyValidFolder(request.resource.data) && changedFields().hasOnly(['name']);
    }

    match /recordings/{recordingId} {
      function mayDiscuss() {
        return isInMyLibrary(dataOf('recordings', recordingId));
      }

      function isBeside(folder, recording) {
        return folder.spaceId == recording.spaceId && isInMyLibrary(folder);
      }

      function isValidChange(recording) {
        return changedFields().hasOnly(['title', 'folderId', 'updatedAt'])
          && (!('updatedAt' in changedFields()) || recording.updatedAt == request.time)
          && (!('title' in changedFields()) || isText(recording.title, 120))
          && (!('folderId' in changedFields())
            || recording.folderId == null
            || isBeside(dataOf('folders', recording.folderId), recording));
      }

      // The app listens to a recording before its upload has made it, and while it is deleted.
      allow get: if hasAccount() && resource == null;
      allow read: if isInMyLibrary(resource.data);
      allow update: if isUser(resource.data.ownerId) && isValidChange(request.resource.data);

      match /comments/{commentId} {
        function answersARoot(reply) {
          let root = get(
            /databases/$(database)/documents/recordings/$(recordingId)/comments/$(reply.parentId)
          ).data;
          return root.parentId == null && root.timestampMs == reply.timestampMs;
        }

        function isMyValidComment(comment) {
          return isUser(comment.authorId)
            && comment.authorName == get(userPath()).data.displayName
            && comment.recordingId == recordingId
            && isMoment(comment.timestampMs)
            && isText(comment.body, 2000)
            && comment.deleted == false
            && comment.createdAt == request.time
            && (comment.parentId == null || answersARoot(comment));
        }

        function isPlaceholder(comment) {
          return comment.deleted == true
            && comment.authorId == null
            && comment.authorName == ''
            && comment.body == '';
        }

        allow read: if mayDiscuss();
        allow create: if mayDiscuss()
          && isMyValidComment(request.resource.data)
          && hasExactly([
            'recordingId', 'authorId', 'authorName', 'parentId',
            'timestampMs', 'body', 'deleted', 'createdAt'
          ]);
        // Deleting leaves a placeholder, since rules can't ask whether a comment has replies.
        allow update: if mayDiscuss()
          && isUser(resource.data.authorId)
          && changedFields().hasOnly(['authorId', 'authorName', 'body', 'deleted'])
          && isPlaceholder(request.resource.data);
      }

      match /reactions/{reactionId} {
        // With this id and no updates, a user has one reaction for each emoji and second.
        function idOf(reaction) {
          return reaction.userId + '_' + reaction.emoji + '_' + string(reaction.timestampMs / 1000);
        }

        function isMyValidReaction(reaction) {
          return isUser(reaction.userId)
            && reaction.recordingId == recordingId
            && reaction.emoji in ['👍', '❤️', '😂', '🎉', '😮', '👀']
            && isMoment(reaction.timestampMs)
            && reactionId == idOf(reaction);
        }

        allow read: if mayDiscuss();
        allow create: if mayDiscuss()
          && isMyValidReaction(request.resource.data)
          && hasExactly(['recordingId', 'userId', 'emoji', 'timestampMs']);
        allow delete: if mayDiscuss() && isUser(resource.data.userId);
      }
    }
  }
}
