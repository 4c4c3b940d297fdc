import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useReplaceSlots } from '@/hooks/arming/useArmingMutations';
import { usePermissions } from '@/hooks/auth/usePermissions';
import type { ArmingSchedule } from '@/lib/api/types';
import {
  ALWAYS_ARMED_SLOTS,
  expandPeriods,
  formatWeekdays,
  groupSlots,
  isSameWeek,
  type WeeklyPeriod,
  type WeeklySlot,
} from '@/lib/arming/weekly-periods';
import { showToast } from '@/lib/stores/toast-store';
import { formatTimeRange, isOvernight } from '@/lib/time/time-of-day-range';

import { DEFAULT_RANGE, PeriodForm } from './PeriodForm';
import { WeekCard } from './WeekCard';

const NEW_PERIOD: WeeklyPeriod = { weekdays: [1, 2, 3, 4, 5], ...DEFAULT_RANGE };

/** Saves each change at once, and offers to undo it. */
export function WeekEditor({ schedule: { slots, afterHoursSlots } }: { schedule: ArmingSchedule }) {
  const { canEdit, editDisabledReason } = usePermissions();
  const mutation = useReplaceSlots();
  const [editedPeriod, setEditedPeriod] = useState<WeeklyPeriod | null>(null);
  const isAdding = editedPeriod === NEW_PERIOD;

  const periods = groupSlots(slots);
  const unchangedPeriods = periods.filter(
    ({ start, end }) => isAdding || start !== editedPeriod?.start || end !== editedPeriod.end,
  );
  const presets = [
    { title: 'After hours', subtitle: 'Follows your business hours', slots: afterHoursSlots },
    { title: 'Always armed', subtitle: 'Day and night, all week', slots: ALWAYS_ARMED_SLOTS },
  ];

  function saveSlots(newSlots: WeeklySlot[]) {
    mutation.mutate(newSlots, {
      onSuccess: () => {
        setEditedPeriod(null);
        showToast({
          message: 'Schedule saved',
          action: { label: 'Undo', onPress: () => mutation.mutate(slots) },
        });
      },
    });
  }

  return (
    <>
      <WeekCard slots={slots} />
      <Section label="Armed hours">
        {periods.map((period) => (
          <ListRow
            key={`${period.start} ${period.end}`}
            icon={isOvernight(period) ? 'night' : 'clock'}
            title={formatWeekdays(period.weekdays)}
            subtitle={formatTimeRange(period) + (isOvernight(period) ? ' the next day' : '')}
            onPress={canEdit ? () => setEditedPeriod(period) : undefined}
          />
        ))}
        <Button
          label="Add hours"
          icon="add"
          variant="secondary"
          isDisabled={!canEdit}
          onPress={() => setEditedPeriod(NEW_PERIOD)}
        />
        <DisabledReason reason={editDisabledReason} />
      </Section>

      <Section label="Presets">
        <Card role="radiogroup" aria-label="Presets" className="py-1.5">
          {presets.map((preset) => (
            <OptionRow
              key={preset.title}
              title={preset.title}
              subtitle={preset.subtitle}
              isSelected={isSameWeek(slots, preset.slots)}
              isDisabled={!canEdit || mutation.isPending}
              onPress={() => saveSlots(preset.slots)}
            />
          ))}
        </Card>
      </Section>

      <Sheet
        isOpen={editedPeriod !== null}
        onClose={() => setEditedPeriod(null)}
        title={isAdding ? 'Add armed hours' : 'Edit armed hours'}
      >
        {editedPeriod && (
          <PeriodForm
            initialPeriod={editedPeriod}
            isSaving={mutation.isPending}
            onSave={(period) => saveSlots(expandPeriods([...unchangedPeriods, period]))}
            onRemove={isAdding ? undefined : () => saveSlots(expandPeriods(unchangedPeriods))}
          />
        )}
      </Sheet>
    </>
  );
}
