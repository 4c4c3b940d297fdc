import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Schemas } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { DAY_MS } from '@/lib/time/durations';

const MAX_SHOWN_COUNT = 999;

interface CountTileProps {
  label: string;
  count: number | undefined;
  tone: Tone;
  onPress: () => void;
}

function CountTile({ label, count, tone, onPress }: CountTileProps) {
  const countText = count !== undefined && count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
  return (
    <Card
      tone={tone}
      aria-label={count === undefined ? label : `${label}: ${countText}`}
      onPress={onPress}
      className="flex-1 rounded-xl py-2.5 pl-2.5 pr-0"
    >
      <Text variant="title" color={tone} isTabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {countText ?? '–'}
      </Text>
      <Text variant="caption" color="neutral" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

/** Each tile opens the events that it counts. */
export function CountTiles({ counts }: { counts: Schemas['EventCounts'] | undefined }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();

  function openLastDay(title: string, scope: Schemas['EventScope']) {
    const from = new Date(Date.now() - DAY_MS).toISOString();
    navigation.navigate('EventList', { title, subtitle: 'Last 24 hours', filter: { scope, from } });
  }

  return (
    <View className="flex-row gap-2">
      <CountTile
        label="New"
        count={counts?.unreadCount}
        tone={counts?.unreadCount ? 'danger' : 'neutral'}
        onPress={() =>
          navigation.navigate('EventList', { title: 'New alerts', filter: { scope: 'unread' } })
        }
      />
      <CountTile
        label={isNarrow ? 'Last 24 h' : 'Last 24 hours'}
        count={counts?.listedCount}
        tone="info"
        onPress={() => openLastDay('Recent alerts', 'alerts')}
      />
      <CountTile
        label="Filtered out"
        count={counts?.rejectedCount}
        tone="success"
        onPress={() => openLastDay('Filtered out by AI', 'rejected')}
      />
    </View>
  );
}
