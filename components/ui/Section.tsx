import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

/** A labeled group of cards or rows. */
export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-1">
      <SectionLabel label={label} />
      {children}
    </View>
  );
}
