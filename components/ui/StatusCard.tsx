import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Text } from './Text';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  /** Screen readers announce it when it changes. */
  title: string;
  message: string;
  /** Details under a divider. */
  children?: ReactNode;
}

/** The large card that leads a screen about one status. */
export function StatusCard({ icon, tone, title, message, children }: StatusCardProps) {
  useAnnouncement(title);
  return (
    <Card tone={tone} className="items-center pt-5">
      <IconDisc icon={icon} tone={tone} size={68} />
      <Text role="heading" variant="metric" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="neutral" className="mt-1 text-center">
        {message}
      </Text>
      {children && (
        <View className="mt-3.5 self-stretch border-t border-neutral/20 pt-3">{children}</View>
      )}
    </Card>
  );
}

/** The skeleton of a StatusCard and the card under it. */
export function StatusCardSkeleton() {
  return (
    <SkeletonGroup>
      <View className="items-center gap-3 rounded-2xl border border-border p-5">
        <Skeleton className="h-[68px] w-[68px] rounded-full" />
        <Skeleton className="h-7 w-3/5" />
        <Skeleton className="h-4 w-4/5" />
      </View>
      <View className="gap-5 rounded-2xl border border-border p-4">
        {[0, 1, 2].map((index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-9 w-9 rounded-full" />
            <Skeleton className="h-4 w-1/2" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}
