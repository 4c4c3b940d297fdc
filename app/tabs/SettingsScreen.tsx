import { useNavigation } from '@react-navigation/native';

import { BusinessSection } from '@/components/features/account/BusinessSection';
import { AlertRulesRow } from '@/components/features/alert-rules/AlertRulesRow';
import { ArmingSettingsRow } from '@/components/features/arming/ArmingSettingsRow';
import { SignOutRow } from '@/components/features/auth/SignOutRow';
import { ManageCamerasRow } from '@/components/features/camera-setup/ManageCamerasRow';
import { HelpRequestsSettingsRow } from '@/components/features/dispatch/HelpRequestsSettingsRow';
import { SiteContactsRow } from '@/components/features/dispatch/SiteContactsRow';
import { MonitoringSection } from '@/components/features/monitoring/MonitoringSection';
import { TestAlertRow } from '@/components/features/push/TestAlertRow';
import { SiteHeader } from '@/components/features/sites/SiteHeader';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen hasGradient header={<SiteHeader title="Settings" />}>
      <MonitoringSection />

      <Section label="Protection">
        <ArmingSettingsRow />
        <AlertRulesRow />
        <ManageCamerasRow />
        <ListRow
          icon="site"
          title="Site details"
          subtitle="Address, hours and gateway"
          onPress={() => navigation.navigate('EditSite')}
        />
      </Section>

      <Section label="Emergencies">
        <SiteContactsRow />
        <HelpRequestsSettingsRow />
      </Section>

      <BusinessSection />

      <Section label="You">
        <ListRow
          icon="account"
          title="Account"
          subtitle="Passkeys and signed-in devices"
          onPress={() => navigation.navigate('Account')}
        />
        <TestAlertRow />
        <SignOutRow />
      </Section>
    </Screen>
  );
}
