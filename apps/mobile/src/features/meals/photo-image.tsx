import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { createThemedStyles, layout } from '../../ui/theme';
import { usePhotoUri } from './use-photo-uri';

interface PhotoImageProps {
  mealId: string;
  photoId: string;
  /** Omitted for a thumbnail beside text that describes the meal. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ mealId, photoId, label = '', style }: PhotoImageProps): ReactNode {
  const uri = usePhotoUri(mealId, photoId);
  return (
    <View style={[layout.center, useStyles().frame, style]}>
      {uri === null && <Icon source={ImageOff} color="textMuted" />}
      {/* A disk cache would keep a copy after the meal or the account is deleted. */}
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.track, pointerEvents: 'none' },
}));
