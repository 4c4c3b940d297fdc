import { View } from 'react-native';

import { parseTimeOfDay, serializeTimeOfDay } from '@/lib/time/time-of-day';

import { WheelPicker } from './WheelPicker';

const HOUR_OPTIONS = Array.from({ length: 12 }, (_, hour) => ({
  value: hour,
  label: String(hour || 12),
}));
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

/** Lists every `minuteStep` minutes, and `selectedMinute` even if it is between two steps. */
function createMinuteOptions(minuteStep: number, selectedMinute: number) {
  return Array.from({ length: 60 }, (_, minute) => minute)
    .filter((minute) => minute % minuteStep === 0 || minute === selectedMinute)
    .map((minute) => ({ value: minute, label: String(minute).padStart(2, '0') }));
}

export interface TimePickerProps {
  /** HH:mm. */
  value: string;
  onChange: (value: string) => void;
  minuteStep?: number;
}

/** Hour, minute and AM/PM wheels. */
export function TimePicker({ value, onChange, minuteStep = 5 }: TimePickerProps) {
  const totalMinutes = parseTimeOfDay(value);
  const hourOfDay = Math.floor(totalMinutes / 60) % 24;
  const parts = {
    hour: hourOfDay % 12,
    minute: totalMinutes % 60,
    periodOffset: hourOfDay < 12 ? 0 : 12,
  };

  function updateTime(changes: Partial<typeof parts>) {
    const { hour, minute, periodOffset } = { ...parts, ...changes };
    onChange(serializeTimeOfDay((hour + periodOffset) * 60 + minute));
  }

  return (
    <View className="flex-row gap-2">
      <WheelPicker
        label="Hour"
        options={HOUR_OPTIONS}
        value={parts.hour}
        onChange={(hour) => updateTime({ hour })}
      />
      <WheelPicker
        label="Minute"
        options={createMinuteOptions(minuteStep, parts.minute)}
        value={parts.minute}
        onChange={(minute) => updateTime({ minute })}
      />
      <WheelPicker
        label="AM or PM"
        options={PERIOD_OPTIONS}
        value={parts.periodOffset}
        onChange={(periodOffset) => updateTime({ periodOffset })}
      />
    </View>
  );
}
