import { useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { getPhoneDate } from '../utils/dates';
import { useEndSession } from './useSignOut';

const DELETION_EFFECTS = [
  'Your profile, friends, messages and direct chats are erased.',
  'Upcoming runs you host are cancelled, and their runners are told. Weekly runs end.',
  'Your name, texts and meeting points come off past runs.',
  'Your spots go to the next in line.',
  'A club where you’re the only admin passes to its longest-standing member, or is deleted if empty.',
];

/**
 * The query that deletes the account, or resumes its deletion, and signs out. The dialog starts it and
 * the deletion screen observes it, so both share one call.
 */
export function useAccountDeletionQuery() {
  const { callFunction } = useSession();
  const endSession = useEndSession();
  return {
    queryKey: ['accountDeletion'],
    async queryFn() {
      await callFunction('deleteAccount');
      await endSession();
      return true;
    },
    retry: false,
  };
}

export function useAccountActions() {
  const { shareSheet } = useAdapters();
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const queryClient = useQueryClient();
  const deletionQuery = useAccountDeletionQuery();

  async function exportData() {
    const accountData = await callFunction('exportAccountData');
    await shareSheet.shareJsonFile({
      fileName: `kiezrun-${getPhoneDate(Date.now())}.json`,
      json: JSON.stringify(accountData, null, 2),
    });
  }

  const confirmDeletion = () =>
    showDialog({
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      details: DELETION_EFFECTS,
      actions: [
        {
          label: 'Delete my account',
          variant: 'destructive',
          needsConnection: true,
          onPress: () => queryClient.fetchQuery(deletionQuery),
        },
      ],
    });

  return { exportData, confirmDeletion };
}
