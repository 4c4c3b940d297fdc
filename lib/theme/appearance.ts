import type { Tone } from './colors';
import type { IconName } from './icons';

/** How one value of an enumeration is shown. */
export interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}
