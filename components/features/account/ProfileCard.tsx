import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { ROLES } from '@/lib/staff/roles';

export function ProfileCard() {
  const user = useCurrentUser();
  if (!user) return <Skeleton className="h-20 rounded-2xl" />;
  return (
    <ListRow
      leading={<Avatar name={user.email} size={56} />}
      title={user.email}
      subtitle={`${ROLES[user.role].label} · ${user.orgName}`}
    />
  );
}
