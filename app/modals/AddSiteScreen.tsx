import { PairingCodeField } from '@/components/features/sites/PairingCodeField';
import { SiteFields } from '@/components/features/sites/SiteFields';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useOpenSite } from '@/hooks/sites/useOpenSite';
import { useSiteForm } from '@/hooks/sites/useSiteForm';

export function AddSiteScreen() {
  const form = useSiteForm();
  const openSite = useOpenSite();
  const { savedSite } = form;
  return (
    <Screen
      header={<DetailHeader title="Add site" />}
      footer={<FormFooter form={form} submitLabel="Pair and add site" />}
      contentClassName="gap-4 pt-1"
    >
      <PairingCodeField control={form.control} />
      <SiteFields
        control={form.control}
        businessHoursHint="The site is armed outside these hours. You can change that in Settings."
      />
      <UnsavedChangesGuard
        hasChanges={form.hasChanges}
        isSaved={savedSite !== undefined}
        onSaved={() => savedSite && openSite(savedSite.id, { tab: 'Cameras' })}
      />
    </Screen>
  );
}
