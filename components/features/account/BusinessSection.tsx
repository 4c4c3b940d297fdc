import { PlanSettingsRow } from '@/components/features/plan/PlanSettingsRow';
import { StaffSettingsRows } from '@/components/features/staff/StaffSettingsRows';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/auth/usePermissions';

/** The org's settings. Account repeats them for a user who has no site, and so no Settings tab. */
export function BusinessSection() {
  const { isOwner } = usePermissions();
  return (
    <Section label="Business">
      {isOwner && <StaffSettingsRows />}
      <PlanSettingsRow />
    </Section>
  );
}
