import { handleMessageCreated } from '../../../functions/chat/handleMessageCreated.js';
import { REFUSAL_REASONS } from '../../../functions/domain/refusalReasons.js';
import { syncProfileSearch } from '../../../functions/friends/profileSearch.js';
import { finishRuns } from '../../../functions/runs/finishRuns.js';
import { extendSeries } from '../../../functions/series/extendSeries.js';
import { resetAuthUser } from '../../support/userActions.js';
import { findInvariantViolations } from '../../support/invariants/index.js';
import { Choices, MEETING_POINT_PATTERN } from './choices.js';
import { HiddenPointAuditor } from './hiddenPoints.js';
import { Random } from './random.js';
import { RUN_CALLS } from './runCalls.js';
import { SOCIAL_CALLS } from './socialCalls.js';

export const CALLS = { ...RUN_CALLS, ...SOCIAL_CALLS };

const WEIGHTED_CALL_NAMES = Object.entries(CALLS).flatMap(([name, { weight }]) =>
  Array(weight).fill(name),
);
const USER_COUNT = 5;
const HOUR_MS = 60 * 60 * 1000;

/** One random sequence of steps on an empty database. */
export class Simulation {
  constructor(server, seed) {
    this.server = server;
    this.random = new Random(seed);
    this.auditor = new HiddenPointAuditor();
    this.userIds = [];
    this.createdUserCount = 0;
    this.refusalCount = 0;
    /** A description of each step so far. */
    this.history = [];
  }

  async start() {
    await this.server.reset();
    while (this.userIds.length < USER_COUNT) await this.addUser();
    const [firstUserId, ...otherUserIds] = this.userIds;
    await this.server.createFriendships(firstUserId, otherUserIds.slice(0, 3));
    await this.server.createFriendships(otherUserIds[0], otherUserIds.slice(1));
    this.dump = await this.server.dumpDatabase();
  }

  async addUser() {
    this.createdUserCount += 1;
    // The suffix keeps one id from containing another.
    const userId = `user${this.createdUserCount}x`;
    this.userIds.push(userId);
    await resetAuthUser(this.server.auth, userId);
    await this.server.createUsers([userId]);
    await syncProfileSearch(this.server.dependencies, { userId });
  }

  /** Runs one step, and returns the violations that it caused. */
  async runStep() {
    const { random, dump, userIds } = this;
    const choices = new Choices({ random, dump, userIds, now: this.server.now });
    const violations = [];
    if (random.pickBoolean(3)) await this.advanceTime();
    else if (random.pickBoolean(5) && choices.pickConversation()) await this.sendMessage(choices);
    else violations.push(...(await this.runCallable(choices)));

    await this.fireMessageTriggers(dump);
    return [
      ...violations,
      ...findInvariantViolations(this.dump, this.server.now),
      ...(await this.auditor.findViolations(this.dump, this.userIds)),
    ];
  }

  async advanceTime() {
    const hourCount = this.random.pickItem([2, 11, 35, 170]);
    this.history.push(`${hourCount} hours pass, and both jobs run`);
    this.server.now += hourCount * HOUR_MS;
    await extendSeries(this.server.dependencies);
    await finishRuns(this.server.dependencies);
  }

  async sendMessage(choices) {
    const { id, memberIds } = choices.pickConversation();
    const senderId = this.random.pickItem(memberIds);
    this.history.push(`${senderId ?? 'nobody'} writes in chat ${id}`);
    if (senderId) await this.server.writeMessage(id, senderId, `Hello from ${senderId}`);
  }

  pickCall(choices) {
    for (;;) {
      const name = this.random.pickItem(WEIGHTED_CALL_NAMES);
      const [callerId, input] = CALLS[name].pickCall(choices) ?? [];
      if (callerId) return { name, callerId, input };
    }
  }

  async runCallable(choices) {
    const call = this.pickCall(choices);
    const { name, callerId, input } = call;
    const { result, error } = await this.server.call(callerId, name, input).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    const outcome = error ? (error.details?.reason ?? error.code) : 'ok';
    this.history.push(`${callerId} calls ${name} ${JSON.stringify(input)}: ${outcome}`);

    const violations = error ? await this.checkRefusal(error) : await this.checkRepetition(call);
    const response = JSON.stringify([result, error?.message, error?.details]);
    // The export holds the meeting points of the caller's own runs.
    if (name !== 'exportAccountData' && MEETING_POINT_PATTERN.test(response)) {
      violations.push(`The response holds a meeting point: ${response}`);
    }
    if (name === 'deleteAccount') {
      this.userIds = this.userIds.filter((userId) => userId !== callerId);
      await this.addUser();
    }
    return violations;
  }

  async checkRefusal(error) {
    this.refusalCount += 1;
    if (!REFUSAL_REASONS.includes(error.details?.reason)) {
      return [`The call failed without a known reason: ${error.message}`];
    }
    return (await this.hasDatabaseChangedFrom(this.dump)) ? ['The refusal changed data'] : [];
  }

  /** Repeats some of the successful calls, as a client does after a timeout. */
  async checkRepetition({ name, callerId, input }) {
    if (!this.random.pickBoolean(15)) return [];
    const dump = await this.server.dumpDatabase();
    await this.server.getRefusalReason(callerId, name, input);
    return (await this.hasDatabaseChangedFrom(dump)) ? ['Repeating the call changed data'] : [];
  }

  async hasDatabaseChangedFrom(dump) {
    return JSON.stringify(await this.server.dumpDatabase()) !== JSON.stringify(dump);
  }

  /** Handles each message that `previousDump` lacks, and updates `this.dump`. */
  async fireMessageTriggers(previousDump) {
    this.dump = await this.server.dumpDatabase();
    const newMessagePaths = Object.keys(this.dump).filter(
      (path) => path.includes('/messages/') && !(path in previousDump),
    );
    for (const path of newMessagePaths) {
      const [, conversationId, , messageId] = path.split('/');
      await handleMessageCreated(this.server.dependencies, { conversationId, messageId });
    }
    if (newMessagePaths.length > 0) this.dump = await this.server.dumpDatabase();
  }
}
