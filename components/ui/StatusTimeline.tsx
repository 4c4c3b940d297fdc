import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface StatusStep {
  icon: IconName;
  tone: Tone;
  title: string;
  /** When the step happened, and who caused it. */
  detail?: string;
  /** Quoted text, such as an operator's note. */
  note?: string;
  /** Grays out a step that has not happened. */
  isPending?: boolean;
}

function StatusStepRow({ step, isLast }: { step: StatusStep; isLast: boolean }) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <IconDisc icon={step.icon} tone={step.isPending ? 'neutral' : step.tone} />
        {!isLast && <View className="my-0.5 w-0.5 flex-1 rounded-full bg-neutral/30" />}
      </View>
      <View className={mergeClasses('flex-1 justify-center', !isLast && 'min-h-[52px] pb-4')}>
        <Text variant="label" color={step.isPending ? 'muted' : 'default'}>
          {step.title}
        </Text>
        {step.detail !== undefined && (
          <Text variant="caption" color="muted">
            {step.detail}
          </Text>
        )}
        {step.note ? (
          <View className="mt-2 rounded-lg bg-muted px-2.5 py-2">
            <Text>{step.note}</Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function StatusTimeline({ steps }: { steps: readonly StatusStep[] }) {
  return (
    <Card className="p-3.5">
      {steps.map((step, index) => (
        <StatusStepRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
