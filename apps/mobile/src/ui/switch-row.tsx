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
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
