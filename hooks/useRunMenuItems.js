import { useNavigation } from '@react-navigation/native';

import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { SERIES_SCOPE_LABELS } from '../utils/runText';

/** The `MenuItems` of a run's detail screen. */
export function useRunMenuItems({ run, isHost }, announcement) {
  const navigation = useNavigation();
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const runId = run.id;

  function confirmCancel() {
    const scopeLabels = run.seriesId ? SERIES_SCOPE_LABELS : { single: 'Cancel run' };
    showDialog({
      title: run.seriesId ? 'Cancel which runs?' : 'Cancel this run?',
      message: 'Everyone who is going is told. This can’t be undone.',
      actions: Object.entries(scopeLabels).map(([seriesScope, label]) => ({
        label,
        variant: 'destructive',
        needsConnection: true,
        onPress: () => callFunction('cancelRun', { runId, seriesScope }),
      })),
      cancelLabel: 'Keep it',
    });
  }

  if (!isHost) {
    const openReport = () => navigation.navigate('Report', { targetType: 'run', targetId: runId });
    return [
      { icon: 'flag-outline', title: 'Report run', isDestructive: true, onPress: openReport },
    ];
  }
  return [
    {
      icon: 'megaphone-outline',
      title: announcement ? 'Pin a new announcement' : 'Pin an announcement',
      onPress: () => navigation.navigate('Announcement', { runId }),
    },
    announcement && {
      icon: 'remove-circle-outline',
      title: 'Unpin the announcement',
      needsConnection: true,
      onPress: () => callFunction('removeAnnouncement', { runId }),
    },
    {
      icon: 'copy-outline',
      title: 'Post again',
      onPress: () => navigation.navigate('PostRun', { templateRunId: runId }),
    },
    {
      icon: 'close-circle-outline',
      title: 'Cancel run',
      isDestructive: true,
      onPress: confirmCancel,
    },
  ];
}
