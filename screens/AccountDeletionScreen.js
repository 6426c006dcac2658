import { useQuery } from '@tanstack/react-query';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { useAccountDeletionQuery } from '../hooks/useAccountActions';
import { useEndSession } from '../hooks/useSignOut';
import { getErrorText } from '../utils/errorText';

/** Runs the account's deletion to its end. Each step can be repeated, so this also resumes one. */
export function AccountDeletionScreen() {
  const endSession = useEndSession();
  const { error, isFetching, refetch } = useQuery(useAccountDeletionQuery());
  const hasFailed = Boolean(error) && !isFetching;

  return (
    <StandaloneScreen>
      <EmptyState
        icon="trash"
        title={hasFailed ? 'Your account isn’t fully deleted yet' : 'Deleting your account'}
        message={
          hasFailed
            ? getErrorText(error)
            : 'This can take a moment. You’re signed out when it’s done.'
        }
        action={{ label: 'Retry', variant: 'secondary', isPending: !hasFailed, onPress: refetch }}
      />
      {hasFailed && (
        <Button variant="plain" label="Sign out and finish later" onPress={endSession} />
      )}
    </StandaloneScreen>
  );
}
