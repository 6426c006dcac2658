import { formatCount, joinDetails } from './text';

export const UNAVAILABLE_CLUB = {
  icon: 'flag',
  title: 'This club isn’t available',
  message: 'It may have been deleted.',
};

export const formatClubDetails = ({ areaName, city, memberCount }) =>
  joinDetails(areaName || city, formatCount(memberCount, 'member'));

export function getMembershipLabel({ state, role }) {
  if (state === 'requested') return 'Pending';
  return role === 'admin' ? 'Admin' : 'Member';
}
