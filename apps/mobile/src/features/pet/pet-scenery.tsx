import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { createThemedStyles, spacing, useColors, type Colors } from '../../ui/theme';

const CLOUD_PATH = 'M8 22a8 8 0 0 1 1-16 12 12 0 0 1 22-1 9 9 0 0 1 13 5 6 6 0 0 1 0 12Z';
const SPROUT_PATH = 'M-1 0v-9c-7 1-11-3-12-9 7-1 12 2 13 7 1-7 6-11 14-10-1 7-6 12-13 11V0Z';

function getGroundColor(colors: Colors): string {
  return `${colors.primary}1F`;
}

/** A meadow: `children` stand on the hill, and `footer` lies on the ground below them. */
export function PetScenery({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const cloudOpacity = useColorScheme() === 'dark' ? 0.08 : 0.75;
  return (
    <View>
      <View style={styles.stage}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 520 190" preserveAspectRatio="xMidYMax slice">
            <G fill="#FFFFFF" opacity={cloudOpacity}>
              <Path d={CLOUD_PATH} transform="translate(104 48)" />
              <Path d={CLOUD_PATH} transform="translate(376 20) scale(.8)" />
            </G>
            <Path
              d="M0 150q110-60 250-4 150-58 270-8v52Q260 110 0 190Z"
              fill={colors.primary}
              opacity=".05"
            />
            <Path d="M0 190q260-80 520 0Z" fill={getGroundColor(colors)} />
            <G fill={colors.primary} opacity=".35">
              <Path d={SPROUT_PATH} transform="translate(134 172)" />
              <Path d={SPROUT_PATH} transform="translate(376 168) scale(.7)" />
              <Path d={SPROUT_PATH} transform="translate(402 180) scale(.9)" />
            </G>
          </Svg>
        </View>
        {children}
      </View>
      <View style={styles.ground}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: { alignItems: 'center' },
  ground: { padding: spacing.md, paddingTop: spacing.xs, backgroundColor: getGroundColor(colors) },
}));
