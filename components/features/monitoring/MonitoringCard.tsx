import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useMonitoringActions } from '@/hooks/monitoring/useMonitoringActions';
import { useNow } from '@/hooks/useNow';
import type { MonitoringSetting, Site } from '@/lib/api/types';
import {
  BASE_MODE_OPTIONS,
  describeBaseMode,
  findOnDemandPeriod,
} from '@/lib/monitoring/monitoring-modes';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';

import { MonitoringStatusRow } from './MonitoringStatusRow';
import { OnDemandCountdown } from './OnDemandCountdown';

export function MonitoringCard({ site, setting }: { site: Site; setting: MonitoringSetting }) {
  const actions = useMonitoringActions(site.id);
  const { canEdit, editDisabledReason } = usePermissions();
  const now = useNow(setting.mode === 'on_demand' ? SECOND_MS : MINUTE_MS);
  const period = findOnDemandPeriod(setting, now);
  const status = describeBaseMode(setting.baseMode, site.armed);
  const buttonProps = { size: 'small', isDisabled: !canEdit } as const;

  return (
    <Card
      gradientTone={period || status.isMonitored ? 'success' : undefined}
      className="gap-3 p-3.5"
    >
      {period ? (
        <>
          <OnDemandCountdown period={period} timeZone={site.timeZone} now={now} />
          <AdaptiveRow className="gap-2">
            <Button
              {...buttonProps}
              label="Add 2 hours"
              variant="outline"
              isLoading={actions.isExtending}
              onPress={() => actions.extendOnDemand(period.until)}
              className="w-full shrink"
            />
            <Button
              {...buttonProps}
              label="Stop"
              variant="outline"
              isLoading={actions.isStopping}
              onPress={actions.stopOnDemand}
              className="w-full shrink"
            />
          </AdaptiveRow>
        </>
      ) : (
        <>
          <MonitoringStatusRow {...status} />
          {setting.baseMode !== 'always' && (
            <Button
              {...buttonProps}
              label="Start now · 2 hours"
              icon="play"
              isLoading={actions.isStarting}
              onPress={actions.startOnDemand}
            />
          )}
        </>
      )}
      <SegmentedControl
        label="Monitoring mode"
        options={BASE_MODE_OPTIONS}
        value={actions.pendingBaseMode ?? setting.baseMode}
        onChange={actions.setBaseMode}
        isDisabled={!canEdit}
      />
      <DisabledReason reason={editDisabledReason} />
    </Card>
  );
}
