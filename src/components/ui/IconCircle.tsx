import { View } from 'react-native';

import { radius, tones, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  name,
  tone = 'primary',
  size = 40,
}: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].background],
      }}
    >
      <Icon
        name={name}
        size={Math.round(size * 0.52)}
        color={tones[tone].foreground}
      />
    </View>
  );
}
