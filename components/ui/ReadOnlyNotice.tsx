import { READ_ONLY_MESSAGE } from '@/lib/api/errors';

import { Banner } from './Banner';

export function ReadOnlyNotice() {
  return <Banner tone="neutral" icon="lock" message={READ_ONLY_MESSAGE} />;
}
