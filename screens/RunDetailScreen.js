import { useState } from 'react';

import { CoverLayout } from '../components/CoverLayout';
import { MenuSheet } from '../components/MenuSheet';
import { Notice } from '../components/Notice';
import { PlaceholderScreen } from '../components/PlaceholderScreen';
import { Announcement } from '../components/run/Announcement';
import { RunCover } from '../components/run/RunCover';
import { RunStats } from '../components/run/RunStats';
import { EndedRun } from '../components/runDetail/EndedRun';
import { JoinRequestsCard } from '../components/runDetail/JoinRequestsCard';
import { PaceGroups } from '../components/runDetail/PaceGroups';
import { ReminderPrompt } from '../components/runDetail/ReminderPrompt';
import { RunActionBar } from '../components/runDetail/RunActionBar';
import { RunPeople } from '../components/runDetail/RunPeople';
import { RunStatusLine } from '../components/runDetail/RunStatusLine';
import { WhenAndWhere } from '../components/runDetail/WhenAndWhere';
import { Text } from '../components/Text';
import { useAdapters } from '../contexts/AdaptersContext';
import { useModal } from '../contexts/ModalContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNow } from '../hooks/useNow';
import { useRun } from '../hooks/useRun';
import { useRunMenuItems } from '../hooks/useRunMenuItems';
import { formatShareText, isRunEditable, isRunUpcoming, UNAVAILABLE_RUN } from '../utils/runText';

function UpcomingRun({ runView, now }) {
  const { run, participation, isGoing, isLive } = runView;
  const { links, shareSheet } = useAdapters();
  const { showModal } = useModal();
  const announcement = useAnnouncement(isGoing && run.id);
  const menuItems = useRunMenuItems(runView, announcement);
  const [chosenPaceSec, setChosenPaceSec] = useState(null);
  const hasStarted = !isRunEditable(run, now);

  const shareRun = () =>
    shareSheet.shareText(formatShareText(run, links.createUrl(`runs/${run.id}`)));
  const openMenu = () => showModal(MenuSheet, { title: run.title, items: menuItems });

  return (
    <CoverLayout
      title={run.title}
      renderCover={(height) => <RunCover run={run} height={height} />}
      headerButtons={[
        { icon: 'share-outline', label: 'Share', onPress: shareRun },
        { icon: 'ellipsis-horizontal', label: 'More', onPress: openMenu },
      ]}
      isAwaitingServer={!isLive}
      footer={<RunActionBar runView={runView} paceSec={chosenPaceSec} now={now} />}
    >
      <RunStatusLine runView={runView} />
      <Text role="heading" variant="title">
        {run.title}
      </Text>
      {Boolean(run.vibe) && <Text color="textBody">{run.vibe}</Text>}
      <RunStats run={run} />
      {hasStarted && <Notice tone="warning" icon="walk" text="This run has started." />}
      <Announcement message={announcement} lineCount={5} />
      {participation?.requestCount > 0 && !hasStarted && (
        <JoinRequestsCard run={run} requestCount={participation.requestCount} />
      )}
      <WhenAndWhere runView={runView} now={now}>
        {run.paceGroups && (
          <PaceGroups runView={runView} chosenPaceSec={chosenPaceSec} onChoose={setChosenPaceSec} />
        )}
      </WhenAndWhere>
      <RunPeople runView={runView} />
      {isGoing && !hasStarted && <ReminderPrompt />}
    </CoverLayout>
  );
}

export function RunDetailScreen({ route }) {
  const now = useNow();
  const runView = useRun(route.params.runId);

  if (!runView.run) {
    return (
      <PlaceholderScreen state={runView} skeletonShape="detail" unavailable={UNAVAILABLE_RUN} />
    );
  }
  const RunContent = isRunUpcoming(runView.run, now) ? UpcomingRun : EndedRun;
  return <RunContent runView={runView} now={now} />;
}
