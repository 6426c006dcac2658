import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../constants/layout';
import { formatMemberSince } from '../../utils/dates';
import { formatTypicalPace } from '../../utils/pace';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

export function ProfileSummary({ profile }) {
  return (
    <View style={styles.summary}>
      <Avatar id={profile.id} name={profile.displayName} photoUrl={profile.photoUrl} size={72} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {profile.displayName}
        </Text>
        <Text color="textBody">{joinDetails(profile.homeCity, formatTypicalPace(profile))}</Text>
        <Text variant="secondary" color="textMuted">
          {formatMemberSince(profile.createdAt)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 4 },
  texts: { flex: 1, gap: 1 },
});
