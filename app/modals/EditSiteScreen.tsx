import { SiteContactsRow } from '@/components/features/dispatch/SiteContactsRow';
import { GatewayStatusRow } from '@/components/features/sites/GatewayStatusRow';
import { PairingCodeField } from '@/components/features/sites/PairingCodeField';
import { SiteFields } from '@/components/features/sites/SiteFields';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteForm } from '@/hooks/sites/useSiteForm';

export function EditSiteScreen() {
  const site = useCurrentSite();
  const form = useSiteForm(site);
  const { isOwner, isViewer } = usePermissions();

  return (
    <Screen
      header={<DetailHeader title="Site details" />}
      footer={isOwner && <FormFooter form={form} submitLabel="Save" />}
      contentClassName="gap-4 pt-1"
    >
      {isViewer && <ReadOnlyNotice />}
      {isOwner && !site.gatewayId && <PairingCodeField control={form.control} />}
      <SiteFields
        control={form.control}
        isReadOnly={!isOwner}
        businessHoursHint="A person seen outside these hours is an intrusion. An “After hours” arming schedule follows them."
      />
      <SiteContactsRow />
      <Section label="Gateway">
        <GatewayStatusRow site={site} />
      </Section>
      {isOwner && site.gatewayId !== null && (
        <PairingCodeField
          control={form.control}
          hint="Only to replace the gateway: enter the code that the new one shows. Your alerts and their clips are kept."
        />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.savedSite !== undefined} />
    </Screen>
  );
}
