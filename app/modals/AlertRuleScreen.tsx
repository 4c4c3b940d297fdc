import type { StackScreenProps } from '@react-navigation/stack';

import { AlertRuleSkeleton } from '@/components/features/alert-rules/AlertRuleSkeleton';
import { CopyRuleRow } from '@/components/features/alert-rules/CopyRuleRow';
import { RulePreviewCard } from '@/components/features/alert-rules/RulePreviewCard';
import { RuleSwitches } from '@/components/features/alert-rules/RuleSwitches';
import { ZoneField } from '@/components/features/alert-rules/ZoneField';
import { RemovedCameraState } from '@/components/features/cameras/RemovedCameraState';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { QueryState } from '@/components/ui/QueryState';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useAlertRuleForm } from '@/hooks/alert-rules/useAlertRuleForm';
import { useCameraRules, type CameraRule } from '@/hooks/alert-rules/useAlertRules';
import { useRulePreview } from '@/hooks/alert-rules/useRulePreview';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { Camera } from '@/lib/api/types';
import type { RootStackParams } from '@/lib/navigation/params';

export function AlertRuleScreen({ route }: StackScreenProps<RootStackParams, 'AlertRule'>) {
  const { cameraId } = route.params;
  const query = useCameraRules();
  const cameraRules = query.data ?? [];
  const cameraRule = cameraRules.find(({ camera }) => camera.id === cameraId);
  const otherCameras = cameraRules.map(({ camera }) => camera).filter(({ id }) => id !== cameraId);
  if (cameraRule)
    return <AlertRuleEditor key={cameraId} {...cameraRule} otherCameras={otherCameras} />;
  return (
    <Screen header={<DetailHeader title="Alert rules" />}>
      <QueryState
        query={query}
        skeleton={<AlertRuleSkeleton />}
        errorTitle="Alert rules didn’t load"
      >
        {() => <RemovedCameraState />}
      </QueryState>
    </Screen>
  );
}

function AlertRuleEditor({ camera, rule, otherCameras }: CameraRule & { otherCameras: Camera[] }) {
  const { isOwner, isViewer } = usePermissions();
  const { isOnline } = useConnectivity();
  const form = useAlertRuleForm(rule);
  const previewQuery = useRulePreview(camera.id, form.draft);
  const footer = (
    <>
      {isOnline && <RulePreviewCard query={previewQuery} />}
      {isOwner && <FormFooter form={form} submitLabel="Save" />}
    </>
  );
  return (
    <Screen
      header={<DetailHeader title={camera.name} subtitle="Alert rules" />}
      footer={(isOnline || isOwner) && footer}
      contentClassName="pt-3"
    >
      {isViewer && <ReadOnlyNotice />}
      <ZoneField
        camera={camera}
        control={form.control}
        previewError={previewQuery.error?.fields?.zone}
        isReadOnly={!isOwner}
      />
      <RuleSwitches form={form} isReadOnly={!isOwner} />
      {isOwner && otherCameras.length > 0 && (
        <CopyRuleRow otherCameras={otherCameras} onCopy={form.submitAndCopy} />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </Screen>
  );
}
