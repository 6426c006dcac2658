import { refreshLatestMessage } from '../chat/refreshLatestMessage.js';
import { deleteClubData } from '../clubs/deleteClub.js';
import { createReader } from '../core/documents.js';
import { deleteQueryResults, forEachPage } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { DEFAULT_CITY_ID, getCity } from '../domain/cities.js';
import { eraseRuns, MAX_RUNS_PER_ERASURE } from './eraseRuns.js';
import { moderationQueryShapes } from './queryShapes.js';

const NEUTRAL_DISPLAY_NAME = 'Runner';

function resetProfile(dependencies, { targetId }) {
  return runTransaction(dependencies, async (transaction) => {
    const profile = await transaction.get(paths.profile(targetId));
    if (!profile) return;
    const homeCity = getCity(profile.homeCityId) ?? getCity(DEFAULT_CITY_ID);
    transaction.update(paths.profile(targetId), {
      displayName: NEUTRAL_DISPLAY_NAME,
      photoUrl: null,
      homeCity: homeCity.name,
    });
  });
}

/** The dates of a series share their text, so the whole series goes. */
async function removeRun(dependencies, { targetId }) {
  const { db } = dependencies;
  const { seriesId } = await createReader(db).get(paths.run(targetId));
  if (seriesId) {
    await db.doc(paths.series(seriesId)).delete();
    const shape = moderationQueryShapes.seriesRuns({ seriesId, limit: MAX_RUNS_PER_ERASURE });
    await forEachPage(db, shape, (runs) => {
      const runIds = runs.map(({ id }) => id);
      return eraseRuns(dependencies, runIds);
    });
  } else {
    await eraseRuns(dependencies, [targetId]);
  }
}

async function removeClub(dependencies, { targetId }) {
  await deleteClubData(dependencies, targetId);
  await deleteQueryResults(
    dependencies.db,
    moderationQueryShapes.notificationsWithPaths({ notificationPaths: [`clubs/${targetId}`] }),
  );
}

async function removeMessage(dependencies, { targetId, conversationId, authorId }) {
  const { db } = dependencies;
  await db.doc(paths.message(conversationId, targetId)).delete();
  await runTransaction(dependencies, async (transaction) => {
    const conversation = await refreshLatestMessage(transaction, conversationId);
    if (conversation?.pinnedMessageId === targetId) {
      transaction.update(paths.conversation(conversationId), { pinnedMessageId: null });
    }
  });
  await deleteQueryResults(
    db,
    moderationQueryShapes.chatNotificationsFromActor({ conversationId, actorId: authorId }),
  );
}

const CONTENT_REMOVERS = {
  user: resetProfile,
  run: removeRun,
  club: removeClub,
  message: removeMessage,
};

/** Removes the target of the open `report`. Safe to repeat. */
export function removeContent(dependencies, report) {
  return CONTENT_REMOVERS[report.targetType](dependencies, report);
}
