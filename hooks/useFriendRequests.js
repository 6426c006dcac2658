import { useSession } from '../contexts/SessionContext';
import { getIncomingRequestsSource, getOutgoingRequestsSource } from '../services/friends';
import { useLiveData } from './useLiveData';

export function useIncomingRequesterIds() {
  const { data = [] } = useLiveData(getIncomingRequestsSource(useSession().userId));
  return data.map(({ requesterId }) => requesterId);
}

export function useOutgoingAddresseeIds() {
  const { data = [] } = useLiveData(getOutgoingRequestsSource(useSession().userId));
  return data.map(({ addresseeId }) => addresseeId);
}
