import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { SiteContactsForm } from '@/hooks/dispatch/useSiteContactsForm';

const CONTACTS = [
  { path: 'primaryContact', label: 'First contact' },
  { path: 'secondaryContact', label: 'Second contact' },
] as const;

interface SiteContactsFieldsProps {
  control: SiteContactsForm['control'];
  isReadOnly: boolean;
}

export function SiteContactsFields({ control, isReadOnly }: SiteContactsFieldsProps) {
  const fieldProps = {
    control,
    isDisabled: isReadOnly,
    placeholder: isReadOnly ? 'Not set' : undefined,
  };
  return (
    <>
      {CONTACTS.map(({ path, label }) => (
        <Section key={path} label={label}>
          <Card className="gap-3">
            <FormTextField
              {...fieldProps}
              name={`${path}.name`}
              label="Name"
              aria-label={`${label} name`}
              icon="person"
              autoCapitalize="words"
              autoComplete="name"
            />
            <FormTextField
              {...fieldProps}
              name={`${path}.phoneNumber`}
              label="Phone number"
              aria-label={`${label} phone number`}
              icon="phone"
              inputMode="tel"
              autoComplete="tel"
            />
          </Card>
        </Section>
      ))}
      <Section label="For responders">
        <Card className="gap-3">
          <FormTextField
            {...fieldProps}
            name="localEmergencyNumber"
            label="Local emergency number"
            hint="The direct line of the police who serve this site. From another town, 911 won’t reach them."
            icon="police"
            inputMode="tel"
            autoComplete="off"
          />
          <FormTextField
            {...fieldProps}
            name="alarmPermitNumber"
            label="Alarm permit number"
            hint="Many cities ask for it before they send police."
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            {...fieldProps}
            name="accessNotes"
            label="Access notes"
            hint="Gate codes, the entrance to use, dogs or hazards. Your staff can read these too."
            multiline
          />
        </Card>
      </Section>
    </>
  );
}

export function SiteContactsSkeleton() {
  return (
    <SkeletonGroup>
      {CONTACTS.map(({ path }) => (
        <Card key={path} className="gap-3">
          <Skeleton className="h-4 w-1/4" />
          <Skeleton className="h-12" />
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-12" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
