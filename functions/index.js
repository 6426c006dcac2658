import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions.js';
import { createPushGateway } from './push/createPushGateway.js';

const app = initializeApp();

// Firebase deploys the named exports. A test checks that this list is complete.
export const {
  createRun,
  updateRun,
  cancelRun,
  joinRun,
  joinWaitlist,
  leaveRun,
  respondToInvitation,
  setParticipationPace,
  respondToJoinRequest,
  approveAllJoinRequests,
  inviteFriends,
  removeAttendee,
  searchProfiles,
  sendFriendRequest,
  respondToFriendRequest,
  removeFriend,
  createClub,
  updateClub,
  deleteClub,
  requestClubMembership,
  respondToClubRequest,
  leaveClub,
  setClubRole,
  removeClubMember,
  postAnnouncement,
  removeAnnouncement,
  createBlock,
  deleteBlock,
  createReport,
  deleteAccount,
  exportAccountData,
  onMessageCreated,
  onProfileWritten,
  extendSeries,
  finishRuns,
} = createFunctions({ pushGateway: createPushGateway(getFirestore(app)) });
