import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatElapsedTime, type Stopwatch } from '@/deck/stopwatch';
import { useElapsedSeconds } from '@/hooks/presenter/useElapsedSeconds';
import { colors, MAX_COMPACT_FONT_SCALE, radii, tones } from '@/theme';

interface Props {
  stopwatch: Stopwatch;
  onToggle: () => void;
  onReset: () => void;
}

export function PresenterTimer({ stopwatch, onToggle, onReset }: Props): ReactElement {
  const elapsedTime = formatElapsedTime(useElapsedSeconds(stopwatch));
  const isPaused = stopwatch.startedAtMs === null;
  const { color, fill, border } = isPaused ? tones.warning : tones.info;
  const StatusIcon = isPaused ? TimerOff : Timer;

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        color={isPaused ? color : 'secondaryText'}
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume timer' : 'Pause timer'}
        onPress={onToggle}
      />
      <View
        accessible
        role="timer"
        aria-label={`${isPaused ? 'Paused at' : 'Elapsed time'} ${elapsedTime}`}
        style={[styles.row, styles.readout, { backgroundColor: fill, borderColor: border }]}>
        <StatusIcon size={17} color={colors[color]} />
        <AppText variant="button" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {elapsedTime}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        color="secondaryText"
        icon={RotateCcw}
        label="Reset timer"
        onPress={onReset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  readout: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
