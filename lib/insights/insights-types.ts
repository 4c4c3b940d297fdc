import type { Schemas } from '@/lib/api/types';

export type Insights = Schemas['Insights'];
export type DayActivity = Schemas['DayActivity'];
