import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  BUSINESS_DAY_NAMES,
  BUSINESS_DAYS,
  type BusinessDay,
  type BusinessHours,
  formatOpeningRange,
  getOpeningRange,
  setOpeningRange,
} from '@/lib/sites/business-hours';
import { mergeClasses } from '@/lib/theme/merge-classes';
import type { TimeOfDayRange } from '@/lib/time/time-of-day-range';

import { OpeningHoursForm } from './OpeningHoursForm';

interface BusinessDayRowProps {
  day: BusinessDay;
  range: TimeOfDayRange | null;
  onPress?: () => void;
}

function BusinessDayRow({ day, range, onPress }: BusinessDayRowProps) {
  const row = (
    <View
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-2 border-border py-1.5',
        day !== BUSINESS_DAYS[0] && 'border-t',
      )}
    >
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text className="font-medium">{BUSINESS_DAY_NAMES[day]}</Text>
        <Text color={range ? 'default' : 'muted'} className="shrink">
          {formatOpeningRange(range)}
        </Text>
      </View>
      {onPress && <Icon name="chevronRight" color="muted" />}
    </View>
  );
  return onPress ? <Pressable onPress={onPress}>{row}</Pressable> : row;
}

interface BusinessHoursEditorProps {
  value: BusinessHours;
  onChange: (value: BusinessHours) => void;
  isReadOnly: boolean;
}

export function BusinessHoursEditor({ value, onChange, isReadOnly }: BusinessHoursEditorProps) {
  const [editedDay, setEditedDay] = useState<BusinessDay | null>(null);
  return (
    <Card className="rounded-xl px-3.5 py-0">
      {BUSINESS_DAYS.map((day) => (
        <BusinessDayRow
          key={day}
          day={day}
          range={getOpeningRange(value, day)}
          onPress={isReadOnly ? undefined : () => setEditedDay(day)}
        />
      ))}
      <Sheet isOpen={editedDay !== null} onClose={() => setEditedDay(null)} title="Business hours">
        {editedDay && (
          <OpeningHoursForm
            initialDay={editedDay}
            initialRange={getOpeningRange(value, editedDay)}
            onSubmit={(days, range) => {
              onChange(setOpeningRange(value, days, range));
              setEditedDay(null);
            }}
          />
        )}
      </Sheet>
    </Card>
  );
}
