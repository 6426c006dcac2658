import { addClub, addFriend, addMessage, addRuns, CLUB_ID, RUN_ID } from '../fakes/documents';
import { app } from './support/testApp';
import { advanceTime, flushUpdates, openTab, press } from './support/userActions';

const mockRenderedLabels = [];

// Each run card, conversation row and message bubble renders one labelled Touchable.
jest.mock('../../components/Touchable', () => {
  const { Profiler } = require('react');
  const { Touchable } = jest.requireActual('../../components/Touchable');
  return {
    Touchable: (props) => (
      <Profiler id={props['aria-label'] ?? ''} onRender={(id) => mockRenderedLabels.push(id)}>
        <Touchable {...props} />
      </Profiler>
    ),
  };
});

/** Returns the part of each rendered label that matches `rowPattern`, without repeats. */
async function getRowsRenderedBy(applyChange, rowPattern) {
  mockRenderedLabels.length = 0;
  applyChange();
  await flushUpdates();
  return [...new Set(mockRenderedLabels.flatMap((label) => label.match(rowPattern) ?? []))];
}

beforeEach(() => addRuns(app.db, 3, (number) => ({ viewerState: number < 3 ? 'going' : null })));

describe('Renders', () => {
  test.each([2, 3])('a change of run %p renders only its card in the Feed', async (number) => {
    await app.launch();
    const changeRun = () => app.db.update(`runs/run-${number}`, { goingCount: 5 });
    expect(await getRowsRenderedBy(changeRun, /^Run \d/)).toEqual([`Run ${number}`]);
  });

  test('a new message renders only its bubble in the chat', async () => {
    for (const body of ['Text 1', 'Text 2', 'Text 3']) addMessage(app.db, { body });
    await app.launch(`chats/${RUN_ID}`);
    const receiveMessage = () => addMessage(app.db, { body: 'Text 4' });
    expect(await getRowsRenderedBy(receiveMessage, /(?<=^Mara Klein: ).*/)).toEqual(['Text 4']);
  });

  test('a new message renders only its row in Messages', async () => {
    addMessage(app.db, { conversationId: 'run-1', body: 'Hi' });
    addMessage(app.db, { conversationId: 'run-2', body: 'Hi' });
    await app.launch();
    await openTab('Messages');
    const receiveMessage = () => addMessage(app.db, { conversationId: 'run-2', body: 'Hi again' });
    expect(await getRowsRenderedBy(receiveMessage, /^Run \d/)).toEqual(['Run 2']);
  });
});

test('listeners and timers are the same after opening and closing 50 screens', async () => {
  const paths = ['runs/run-1', 'runs/run-3', 'chats/run-2', 'chats/lena_tom', `clubs/${CLUB_ID}`];
  async function countResources() {
    // One-off timers, such as those of list batching, end within this time.
    await advanceTime(5000);
    return {
      firestoreListeners: app.db.listeners.size,
      appStateListeners: app.appStateListeners.size,
      timers: jest.getTimerCount(),
    };
  }
  addClub(app.db);
  addFriend(app.db, 'tom');
  await app.launch();
  const initialCounts = await countResources();

  for (let screenIndex = 0; screenIndex < 50; screenIndex += 1) {
    await app.openLink(paths[screenIndex % paths.length]);
    await press('Back');
  }
  expect(await countResources()).toEqual(initialCounts);
});
