import { View } from 'react-native';

import { CompactText } from '@/components/ui/CompactText';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { ChartSelection } from '@/hooks/insights/useChartSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/lib/format-count';

interface ChartSelectionRowProps {
  selection: ChartSelection;
  unit: 'day' | 'hour';
}

/** Full-size buttons that step through a chart's items and open the selected one. */
export function ChartSelectionRow({ selection, unit }: ChartSelectionRowProps) {
  const { index, itemCount, title, eventCount, isPeak, selectItem, openItem } = selection;
  const countText = formatCount(eventCount, 'event');
  const description = `${isPeak ? `Peak ${unit}: ` : ''}${title}, ${countText}`;
  useAnnouncement(selection.isDefault ? undefined : description);

  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="chevronLeft"
        label={`Previous ${unit}`}
        isDisabled={index === 0}
        onPress={() => selectItem(index - 1)}
      />
      <Pressable
        aria-label={description}
        onPress={() => openItem(index)}
        className="min-h-12 flex-1 justify-center rounded-xl bg-muted px-2 py-1.5"
      >
        <CompactText>
          <Text variant="label" className="text-center">
            {title}
          </Text>
          <Text
            variant="caption"
            color={eventCount > 0 ? 'info' : 'neutral'}
            className="text-center font-medium"
          >
            {isPeak && 'Peak · '}
            {eventCount > 0 ? `View ${countText}` : 'No events'}
          </Text>
        </CompactText>
      </Pressable>
      <IconButton
        icon="chevronRight"
        label={`Next ${unit}`}
        isDisabled={index === itemCount - 1}
        onPress={() => selectItem(index + 1)}
      />
    </View>
  );
}
