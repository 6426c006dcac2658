import { formatCount } from '../../utils/text';
import { getMembershipLabel } from '../../utils/clubText';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { ClubRow } from './ClubRow';

/** Renders a row of `useClubList`. */
export function ClubListItem({ row: { club, membership, requestCount, sectionTitle } }) {
  const needsAttention = requestCount > 0 || membership?.state === 'requested';
  const status = membership && (
    <Text variant="secondaryStrong" color={needsAttention ? 'warning' : 'accentText'}>
      {requestCount > 0 ? formatCount(requestCount, 'request') : getMembershipLabel(membership)}
    </Text>
  );
  return (
    <>
      {sectionTitle && <SectionTitle>{sectionTitle}</SectionTitle>}
      <ClubRow club={club} accessory={status} />
    </>
  );
}
