import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface DecorativeIconProps {
  name: IconName;
  color: string;
  /** In points. Default 26. */
  size?: number;
}

/** An icon that screen readers skip. Its meaning must also be in a word or a label. */
export function DecorativeIcon({ name, color, size = 26 }: DecorativeIconProps) {
  return (
    <View aria-hidden>
      <MaterialCommunityIcons name={name} color={color} size={size} allowFontScaling={false} />
    </View>
  );
}
