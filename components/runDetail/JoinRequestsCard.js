import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isRunFull } from 'kiezrun-functions/domain/participation';

import { useSession } from '../../contexts/SessionContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getRunParticipationsSource } from '../../services/participations';
import { formatCount } from '../../utils/text';
import { Button } from '../Button';
import { Card } from '../Card';
import { RequestRow } from '../profile/RequestRow';
import { Text } from '../Text';

const PREVIEW_COUNT = 3;

export function JoinRequestRow({ run, userId }) {
  const { callFunction } = useSession();
  return (
    <RequestRow
      userId={userId}
      isAcceptDisabled={isRunFull(run)}
      onRespond={(isApproved) =>
        callFunction('respondToJoinRequest', { runId: run.id, userId, isApproved })
      }
    />
  );
}

export function JoinRequestsCard({ run, requestCount }) {
  const navigation = useNavigation();
  const { callFunction } = useSession();
  const showToast = useShowToast();
  const runId = run.id;
  const { data: requests = [] } = useLiveData(
    getRunParticipationsSource(runId, 'requested', PREVIEW_COUNT),
  );

  async function approveAll() {
    const { approvedCount } = await callFunction('approveAllJoinRequests', { runId });
    showToast({ text: `${formatCount(approvedCount, 'runner')} approved.` });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="strong">
          {formatCount(requestCount, 'request')}
        </Text>
        {requestCount > 1 && !isRunFull(run) && (
          <Button
            isCompact
            needsConnection
            variant="link"
            label="Approve all"
            onPress={approveAll}
          />
        )}
      </View>
      {isRunFull(run) && (
        <Text variant="secondary" color="warning">
          The run is full. Raise the capacity to approve more.
        </Text>
      )}
      {requests.map(({ userId }) => (
        <JoinRequestRow key={userId} run={run} userId={userId} />
      ))}
      {requestCount > PREVIEW_COUNT && (
        <Button
          isCompact
          variant="link"
          label="See all requests"
          onPress={() => navigation.navigate('Attendees', { runId, state: 'requested' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingBottom: 6 },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
