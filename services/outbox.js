const STORE_KEY = 'outbox';
export const OUTBOX_RETRY_DELAY_MS = 3000;

/**
 * The queue of unsent messages: `{ clientId, conversationId, body, queuedAt, isFailed }`. Each is
 * persisted before it is sent, and they are sent one at a time, which keeps their order.
 * `deliver(message)` resolves to false for a refusal, and rejects for a failure worth retrying.
 */
export function createOutbox({ localStore, deliver }) {
  const listeners = new Set();
  let messages = localStore.read(STORE_KEY) ?? [];
  let pendingWrite = Promise.resolve();
  let isStarted = false;
  let isFlushing = false;
  let retryTimer;

  function setMessages(nextMessages) {
    messages = nextMessages;
    listeners.forEach((listener) => listener());
    pendingWrite = localStore.write(STORE_KEY, messages);
    return pendingWrite;
  }

  const findNextMessage = () => messages.find((message) => !message.isFailed);
  const omitMessage = (clientId) => messages.filter((message) => message.clientId !== clientId);
  const remove = (clientId) => setMessages(omitMessage(clientId));

  function markFailed(clientId) {
    return setMessages(
      messages.map((message) =>
        message.clientId === clientId ? { ...message, isFailed: true } : message,
      ),
    );
  }

  async function flushQueue() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      while (isStarted && findNextMessage()) {
        const message = findNextMessage();
        await pendingWrite;
        if (!isStarted) return;
        const isDelivered = await deliver(message);
        if (isStarted) await (isDelivered ? remove : markFailed)(message.clientId);
      }
    } catch {
      if (isStarted) retryTimer = setTimeout(flushQueue, OUTBOX_RETRY_DELAY_MS);
    } finally {
      isFlushing = false;
    }
  }

  /** Also retries a failed message, which moves to the end of the queue. */
  function enqueue({ clientId, conversationId, body }) {
    const message = { clientId, conversationId, body, queuedAt: Date.now(), isFailed: false };
    const write = setMessages([...omitMessage(clientId), message]);
    flushQueue();
    return write;
  }

  function start() {
    isStarted = true;
    flushQueue();
  }

  function stop() {
    isStarted = false;
    clearTimeout(retryTimer);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { enqueue, remove, start, stop, subscribe, getMessages: () => messages };
}
