import { useAdapters } from '../contexts/AdaptersContext';
import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { endSession } from '../services/auth';
import { removeDeviceToken } from '../services/notifications';
import { formatCount } from '../utils/text';

export function useEndSession() {
  const { firebase, googleSignIn } = useAdapters();
  const session = useSession();
  return () => endSession({ auth: firebase.auth, googleSignIn }, session);
}

/** Returns a function that signs out, after a warning if that would discard unsent messages. */
export function useSignOut() {
  const session = useSession();
  const { showDialog } = useModal();
  const endCurrentSession = useEndSession();

  async function signOut() {
    await removeDeviceToken(session);
    await endCurrentSession();
  }

  return () => {
    const unsentCount = session.outbox.getMessages().length;
    if (unsentCount === 0) return signOut();
    return showDialog({
      title: `${formatCount(unsentCount, 'message')} not sent yet`,
      message: 'Signing out deletes unsent messages from this phone.',
      actions: [{ label: 'Sign out anyway', variant: 'destructive', onPress: signOut }],
      cancelLabel: 'Stay signed in',
    });
  };
}
