import { useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { View } from 'react-native';

import { DispatchFollowUpButton } from '@/components/features/dispatch/DispatchFollowUpButton';
import { DispatchSummaryCard } from '@/components/features/dispatch/DispatchSummaryCard';
import { EmergencyCallButtons } from '@/components/features/dispatch/EmergencyCallButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StatusCardSkeleton } from '@/components/ui/StatusCard';
import { StatusTimeline } from '@/components/ui/StatusTimeline';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useDispatch } from '@/hooks/dispatch/useDispatch';
import { useDispatchDescription } from '@/hooks/dispatch/useDispatchDescription';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Dispatch } from '@/lib/api/types';
import { isDispatchOpen } from '@/lib/dispatch/dispatch-status';
import { buildDispatchSteps } from '@/lib/dispatch/dispatch-steps';
import type { RootStackParams } from '@/lib/navigation/params';
import { formatSiteDay } from '@/lib/time/site-time';

const TITLE = 'Help request';

function LoadedScreen({
  dispatch,
  onRefresh,
}: {
  dispatch: Dispatch;
  onRefresh: () => Promise<unknown>;
}) {
  const navigation = useNavigation();
  const site = useCurrentSite();
  const user = useCurrentUser();
  const description = useDispatchDescription(dispatch);
  const hasFailure = description.failureMessage !== null;

  const actions = (
    <View className="gap-2">
      <Button
        label="Watch live"
        icon="camera"
        variant={hasFailure ? 'outline' : 'primary'}
        onPress={() => navigation.navigate('CameraView', { cameraId: dispatch.cameraId })}
      />
      <DispatchFollowUpButton dispatch={dispatch} />
    </View>
  );
  return (
    <Screen
      header={
        <DetailHeader
          title={TITLE}
          subtitle={`${formatSiteDay(dispatch.createdAt, site.timeZone)} · ${site.name}`}
        />
      }
      footer={hasFailure ? <EmergencyCallButtons /> : actions}
      onRefresh={onRefresh}
    >
      <DispatchSummaryCard location={dispatch.location} description={description} />
      {isDispatchOpen(dispatch) && dispatch.isCancelRequested && (
        <Banner
          tone="warning"
          icon="pending"
          title="Cancellation requested"
          message="Responders may still come until an operator closes this request."
        />
      )}
      <StatusTimeline steps={buildDispatchSteps(dispatch, site.timeZone, user?.id)} />
      {hasFailure && actions}
    </Screen>
  );
}

export function DispatchStatusScreen({
  route,
}: StackScreenProps<RootStackParams, 'DispatchStatus'>) {
  const {
    data: dispatch,
    error,
    refetch,
  } = useDispatch(useCurrentSite().id, route.params.dispatchId);
  if (dispatch) return <LoadedScreen key={dispatch.id} dispatch={dispatch} onRefresh={refetch} />;
  return (
    <Screen header={<DetailHeader title={TITLE} />} footer={error && <EmergencyCallButtons />}>
      {error ? (
        <ErrorState error={error} title="This request didn’t load" onRetry={() => refetch()} />
      ) : (
        <StatusCardSkeleton />
      )}
    </Screen>
  );
}
