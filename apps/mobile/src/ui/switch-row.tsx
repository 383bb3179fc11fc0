import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconSource } from './icon';
import { ListRow } from './list-row';
import { createThemedStyles, radius } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the touch target is larger than the track. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    padding: 6,
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  trackOn: {
    alignItems: 'flex-end',
    padding: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: colors.textMuted },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onPrimary },
}));
