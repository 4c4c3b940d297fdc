import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import type { StaffMember } from '@/lib/api/types';
import { ROLES } from '@/lib/staff/roles';
import { formatAge, MINUTE_MS } from '@/lib/time/durations';

import { StaffMemberActions } from './StaffMemberActions';

function MemberStatusBadge({ member }: { member: StaffMember }) {
  const now = useNow(MINUTE_MS);
  if (!member.hasJoined)
    return <Badge tone="info" icon="mail" label={`Invited ${formatAge(member.invitedAt, now)}`} />;
  if (!member.canReceiveAlerts)
    return <Badge tone="warning" icon="bellOff" label="Can’t get alerts" />;
  return <Badge tone="success" icon="bell" label="Gets alerts" />;
}

function StaffRow({ member }: { member: StaffMember }) {
  const isCurrentUser = useCurrentUser()?.id === member.id;
  const [isOpen, setIsOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const roleLabel = ROLES[member.role].label;
  return (
    <>
      <Card onPress={() => setIsOpen(true)} className="flex-row items-center gap-3 py-3">
        {!hasLargeText && <Avatar name={member.email} />}
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={hasLargeText ? undefined : 1}>
            {member.email}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge label={isCurrentUser ? `${roleLabel} (you)` : roleLabel} />
            <MemberStatusBadge member={member} />
          </View>
        </View>
        <Icon name="chevronRight" color="muted" />
      </Card>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Manage access"
        subtitle={member.email}
      >
        <StaffMemberActions member={member} isCurrentUser={isCurrentUser} />
      </Sheet>
    </>
  );
}

export function StaffList({ members }: { members: StaffMember[] }) {
  const joined = members.filter((member) => member.hasJoined);
  const invited = members.filter((member) => !member.hasJoined);
  const renderRow = (member: StaffMember) => <StaffRow key={member.id} member={member} />;
  return (
    <>
      <Section label="People">
        {joined.map(renderRow)}
        {joined.some((member) => !member.canReceiveAlerts) && (
          <Text color="muted">
            To get alerts, a person signs in on their phone and allows notifications.
          </Text>
        )}
      </Section>
      {invited.length > 0 && <Section label="Invited">{invited.map(renderRow)}</Section>}
    </>
  );
}
