import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useDispatchDescription } from '@/hooks/dispatch/useDispatchDescription';
import { useDispatches } from '@/hooks/dispatch/useDispatches';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import type { Dispatch } from '@/lib/api/types';
import { describeDispatch, selectCurrentDispatches } from '@/lib/dispatch/dispatch-status';
import { formatCount } from '@/lib/format-count';
import { MINUTE_MS } from '@/lib/time/durations';

function DispatchBanner({ dispatch }: { dispatch: Dispatch }) {
  const navigation = useNavigation();
  const { title, summary, icon, tone } = useDispatchDescription(dispatch);
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={title}
      message={summary}
      onPress={() => navigation.navigate('DispatchStatus', { dispatchId: dispatch.id })}
    />
  );
}

/** Shows the site's newest open dispatch, and counts the others, so that the tab stays usable. */
export function OpenDispatchBanner() {
  const navigation = useNavigation();
  const { data: dispatches = [] } = useDispatches(useCurrentSite().id);
  const now = useNow(MINUTE_MS);
  const [newest, ...others] = selectCurrentDispatches(dispatches, now);
  if (!newest) return null;
  const hasOtherFailure = others.some((other) => describeDispatch(other, now).failureMessage);
  return (
    <>
      <DispatchBanner key={newest.id} dispatch={newest} />
      {others.length > 0 && (
        <Banner
          tone={hasOtherFailure ? 'danger' : 'neutral'}
          icon="emergency"
          title={formatCount(others.length, 'more help request')}
          onPress={() => navigation.navigate('DispatchList')}
        />
      )}
    </>
  );
}
