import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { RulePreviewQuery } from '@/hooks/alert-rules/useRulePreview';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describePreview } from '@/lib/alert-rules/rule';
import type { Schemas } from '@/lib/api/types';
import { formatCalendarDate } from '@/lib/time/calendar-dates';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 2;

function describeState({ data, error }: RulePreviewQuery) {
  if (error?.fields?.zone) return { title: 'No preview', detail: 'Fix the zone first' };
  if (error) return { title: 'The preview didn’t load', detail: 'The rules can still be saved' };
  if (!data) return { title: 'Counting alerts', detail: 'Replaying the last 7 days' };
  return describePreview(data);
}

/** Each day's alerts under the edited rule, in front of those under the saved one. */
function DailyBars({ days }: { days: Schemas['RulePreviewDay'][] }) {
  const maxCount = Math.max(1, ...days.flatMap((day) => [day.alertCount, day.savedRuleAlertCount]));
  const getBarStyle = (count: number) => ({
    height: Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
  });
  return (
    <View aria-hidden className="flex-row">
      {days.map(({ date, alertCount, savedRuleAlertCount }) => (
        <View key={date} className="w-3 items-center">
          <View className="w-2 justify-end" style={{ height: MAX_BAR_HEIGHT }}>
            <View className="rounded-sm bg-neutral/30" style={getBarStyle(savedRuleAlertCount)} />
            {alertCount > 0 && (
              <View
                className="absolute bottom-0 w-2 rounded-sm bg-info"
                style={getBarStyle(alertCount)}
              />
            )}
          </View>
          <Text variant="caption" color="neutral" allowFontScaling={false} className="text-[10px]">
            {formatCalendarDate(date, 'EEEEE')}
          </Text>
        </View>
      ))}
    </View>
  );
}

function PreviewAccessory({ query }: { query: RulePreviewQuery }) {
  const { data, error } = query;
  if (query.isFetching) return <Spinner color="info" />;
  if (error?.fields?.zone) return null;
  if (error)
    return <Button label="Try again" variant="outline" size="small" onPress={query.refetch} />;
  return data && data.trackCount > 0 ? <DailyBars days={data.days} /> : null;
}

export function RulePreviewCard({ query }: { query: RulePreviewQuery }) {
  const { data } = query;
  const { title, detail } = describeState(query);
  useAnnouncement(data && data.alertCount !== data.savedRuleAlertCount ? title : undefined);
  return (
    <Card tone="info" className="min-h-16 flex-row items-center gap-2.5 rounded-xl px-3 py-2">
      <View accessible className="flex-1">
        <Text variant="heading" isTabular>
          {title}
        </Text>
        <Text variant="caption" color="neutral">
          {detail}
        </Text>
      </View>
      <PreviewAccessory query={query} />
    </Card>
  );
}
