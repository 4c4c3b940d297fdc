import { View } from 'react-native';

import { Text } from './Text';

/** A disc with the first letter of `name`. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-muted"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 40 ? 'title' : 'heading'} color="neutral" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
