import { READ_ONLY_MESSAGE } from '@/lib/api/errors';

import { Banner } from './Banner';

export function ReadOnlyNotice({ message = READ_ONLY_MESSAGE }: { message?: string }) {
  return <Banner tone="neutral" icon="lock" message={message} />;
}
