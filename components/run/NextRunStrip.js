import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, RADII } from '../../constants/layout';
import { useOwnRuns } from '../../contexts/OwnRunsContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatCountdown } from '../../utils/dates';
import { formatRunStart, isRunUpcoming } from '../../utils/runText';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RunStrip } from './RunStrip';

export function NextRunStrip({ now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const nextOwnRun = useOwnRuns().data.find(
    ({ run, participation }) => participation.state === 'going' && isRunUpcoming(run, now),
  );
  if (!nextOwnRun) return null;

  const { run, meetingPoint } = nextOwnRun;
  return (
    <RunStrip
      runId={run.id}
      label="Your next run"
      title={run.title}
      subtitle={joinDetails(
        formatRunStart(run, now, ' '),
        meetingPoint?.meetAddress || run.areaName,
      )}
      style={styles.strip}
      leading={
        <View style={styles.countdown}>
          <Text
            variant="secondaryStrong"
            color="textOnAccent"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatCountdown(run.startsAt, now)}
          </Text>
        </View>
      }
      action={
        <IconButton
          icon="chatbubble-outline"
          label="Open the chat of your next run"
          size={21}
          color="accentText"
          onPress={() => navigation.navigate('Chat', { conversationId: run.id })}
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { marginVertical: 4 },
  countdown: {
    marginLeft: 2,
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: RADII.tile,
    backgroundColor: colors.accent,
  },
}));
