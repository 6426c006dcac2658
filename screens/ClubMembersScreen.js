import { ClubMemberRow } from '../components/club/ClubMemberRow';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { isClubAdmin, useClubMembership } from '../hooks/useClubs';
import { useLiveData } from '../hooks/useLiveData';
import { getClubMembersSource, getClubSource } from '../services/clubs';

const TEXTS_BY_STATE = {
  active: { title: 'Members', emptyTitle: 'Only members can see this list' },
  requested: { title: 'Requests', emptyTitle: 'No requests right now' },
};

/** Lists a club's members (`state` is `active`) or its pending requests (`requested`). */
export function ClubMembersScreen({ navigation, route }) {
  const { clubId, state } = route.params;
  const { title, emptyTitle } = TEXTS_BY_STATE[state];
  const { data: club } = useLiveData(getClubSource(clubId));
  const members = useLiveData(getClubMembersSource(clubId, state));
  const canManage = isClubAdmin(useClubMembership(clubId));

  return (
    <Screen
      header={<StackHeader title={title} subtitle={club?.name} />}
      isAwaitingServer={members.isLoading}
    >
      <List
        state={members}
        data={members.data ?? []}
        initialNumToRender={14}
        renderItem={({ item }) => <ClubMemberRow member={item} canManage={canManage} />}
        empty={{
          icon: 'people',
          title: emptyTitle,
          action: { label: 'Back to the club', variant: 'secondary', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
