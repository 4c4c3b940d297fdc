import type { Schemas } from '@/lib/api/types';
import type { IconName } from '@/lib/theme/icons';

import { formatSearchRange } from './search-range';
import type { SearchInterpretation } from './search-types';

interface CriteriaChip {
  label: string;
  icon: IconName;
}

const OBJECT_CHIPS: Record<Schemas['SearchObject'], CriteriaChip> = {
  person: { label: 'Person', icon: 'person' },
  vehicle: { label: 'Vehicle', icon: 'car' },
  car: { label: 'Car', icon: 'car' },
  truck: { label: 'Truck', icon: 'truck' },
  bus: { label: 'Bus', icon: 'bus' },
  motorcycle: { label: 'Motorcycle', icon: 'motorcycle' },
  bicycle: { label: 'Bicycle', icon: 'bicycle' },
  animal: { label: 'Animal', icon: 'animal' },
  backpack: { label: 'Carrying a bag', icon: 'bag' },
};

const BEHAVIOR_CHIPS: Record<Schemas['Behavior'], CriteriaChip> = {
  loitering: { label: 'Loitering', icon: 'loitering' },
  running: { label: 'Running', icon: 'intrusion' },
  arriving: { label: 'Arriving', icon: 'arriving' },
  leaving: { label: 'Leaving', icon: 'signOut' },
  parked: { label: 'Parked', icon: 'parked' },
  group: { label: 'In a group', icon: 'people' },
  intrusion: { label: 'Intrusion', icon: 'intrusion' },
};

function listTermChips({ objects, colors, behaviors }: Schemas['SearchTerms']): CriteriaChip[] {
  return [
    ...objects.map((object) => OBJECT_CHIPS[object]),
    ...colors.map((color): CriteriaChip => ({
      label: color.charAt(0).toUpperCase() + color.slice(1),
      icon: 'color',
    })),
    ...behaviors.map((behavior) => BEHAVIOR_CHIPS[behavior]),
  ];
}

/** Lists what a question that was asked at `askedAt` was understood to mean. */
export function listCriteriaChips(
  interpretation: SearchInterpretation,
  timeZone: string,
  askedAt: number,
  now: number,
): CriteriaChip[] {
  const { included, excluded, afterHours } = interpretation.criteria;
  const chips = listTermChips(included);
  for (const name of included.cameras) chips.push({ label: name, icon: 'camera' });
  for (const { label } of listTermChips(excluded)) {
    chips.push({ label: `Not ${label.toLowerCase()}`, icon: 'excluded' });
  }
  for (const name of excluded.cameras) chips.push({ label: `Not ${name}`, icon: 'excluded' });
  if (afterHours === true) chips.push({ label: 'After hours', icon: 'night' });
  if (afterHours === false) chips.push({ label: 'Business hours', icon: 'site' });
  chips.push({ label: formatSearchRange(interpretation, timeZone, askedAt, now), icon: 'clock' });
  return chips;
}
