import {
  SiteContactsFields,
  SiteContactsSkeleton,
} from '@/components/features/dispatch/SiteContactsFields';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { QueryState } from '@/components/ui/QueryState';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useSiteContacts } from '@/hooks/dispatch/useSiteContacts';
import { useSiteContactsForm } from '@/hooks/dispatch/useSiteContactsForm';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function SiteContactsScreen() {
  const site = useCurrentSite();
  const { isOwner, isViewer } = usePermissions();
  const contactsQuery = useSiteContacts(site.id);
  const form = useSiteContactsForm(site.id, contactsQuery.data);
  return (
    <Screen
      header={<DetailHeader title="Emergency contacts" subtitle={site.name} />}
      footer={isOwner && contactsQuery.data && <FormFooter form={form} submitLabel="Save" />}
    >
      {isViewer && <ReadOnlyNotice />}
      <Text color="muted">The monitoring center gets these details with every help request.</Text>
      <QueryState
        query={contactsQuery}
        skeleton={<SiteContactsSkeleton />}
        errorTitle="The contacts didn’t load"
      >
        {() => <SiteContactsFields control={form.control} isReadOnly={!isOwner} />}
      </QueryState>
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </Screen>
  );
}
