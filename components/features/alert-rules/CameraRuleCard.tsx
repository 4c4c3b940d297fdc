import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CameraSnapshot } from '@/components/features/cameras/CameraSnapshot';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { CameraRule } from '@/hooks/alert-rules/useAlertRules';
import { listEnabledToggles } from '@/lib/alert-rules/rule';

import { ZoneOverlay } from './ZoneOverlay';

const THUMBNAIL_SIZE = { width: 112, height: 64 };
const THUMBNAIL_CLASSES = 'h-[64px] w-[112px] rounded-[10px]';

export function CameraRuleCard({ camera, rule }: CameraRule) {
  const navigation = useNavigation();
  const enabledToggles = listEnabledToggles(rule);
  return (
    <Card
      className="gap-2.5 p-2.5"
      onPress={() => navigation.navigate('AlertRule', { cameraId: camera.id })}
    >
      <AdaptiveRow>
        <CameraSnapshot camera={camera} contentFit="fill" className={THUMBNAIL_CLASSES}>
          {rule.zone && <ZoneOverlay zone={rule.zone} size={THUMBNAIL_SIZE} />}
        </CameraSnapshot>
        <View className="w-full shrink flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {camera.name}
            </Text>
            <Text color="muted">{rule.zone ? 'Zone' : 'Whole picture'}</Text>
            {rule.afterHoursOnly && <Text color="muted">After hours only</Text>}
          </View>
          <Icon name="chevronRight" color="muted" />
        </View>
      </AdaptiveRow>
      <View className="flex-row flex-wrap gap-1.5">
        {enabledToggles.map(({ name, label, icon, tone }) => (
          <Badge key={name} label={label} icon={icon} tone={tone} />
        ))}
        {enabledToggles.length === 0 && <Badge label="Alerts off" icon="bellOff" />}
      </View>
    </Card>
  );
}

export function CameraRuleListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="gap-2.5 rounded-2xl border border-border p-2.5">
          <View className="flex-row items-center gap-3">
            <Skeleton className={THUMBNAIL_CLASSES} />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
          <Skeleton className="h-[22px] w-3/4" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
