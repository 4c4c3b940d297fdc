import type { ReactNode } from 'react';

import { COMPACT_MAX_FONT_SCALE, MaxFontScaleContext } from '@/lib/theme/font-scale';

/** Limits every Text in `children` to COMPACT_MAX_FONT_SCALE. It adds no view. */
export function CompactText({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
