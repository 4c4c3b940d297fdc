import {
  CameraRuleCard,
  CameraRuleListSkeleton,
} from '@/components/features/alert-rules/CameraRuleCard';
import { NoCamerasState } from '@/components/features/cameras/NoCamerasState';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCameraRules } from '@/hooks/alert-rules/useAlertRules';
import { usePermissions } from '@/hooks/auth/usePermissions';

export function AlertRulesScreen() {
  const query = useCameraRules();
  const { isViewer } = usePermissions();
  return (
    <Screen header={<DetailHeader title="Alert rules" />} onRefresh={query.refetch}>
      {isViewer && <ReadOnlyNotice />}
      <QueryState
        query={query}
        skeleton={<CameraRuleListSkeleton />}
        errorTitle="Alert rules didn’t load"
      >
        {(cameraRules) =>
          cameraRules.length === 0 ? (
            <NoCamerasState />
          ) : (
            <>
              {cameraRules.map(({ camera, rule }) => (
                <CameraRuleCard key={camera.id} camera={camera} rule={rule} />
              ))}
              <Text color="muted" className="px-1">
                Alerts are sent only while the site is armed. Whatever the rules say, all activity
                is recorded and can be searched.
              </Text>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
