import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import type { ArmingException } from '@/lib/api/types';
import { formatExceptionPeriod, getArmedAppearance } from '@/lib/arming/arming-text';
import { HOUR_MS } from '@/lib/time/durations';
import { getSiteDate } from '@/lib/time/site-time';

function ExceptionRow({ exception, today }: { exception: ArmingException; today: string }) {
  const navigation = useNavigation();
  const { isOwner } = usePermissions();
  const period = formatExceptionPeriod(exception, today);
  const details = [
    exception.note && period,
    exception.isPartlySuperseded && 'A newer change wins where they overlap',
  ];
  return (
    <ListRow
      title={exception.note || period}
      subtitle={details.filter(Boolean).join('\n') || undefined}
      badge={getArmedAppearance(exception.armed)}
      onPress={isOwner ? () => navigation.navigate('ArmingException', { exception }) : undefined}
    />
  );
}

export function ExceptionList({ exceptions }: { exceptions: ArmingException[] }) {
  const today = getSiteDate(useNow(HOUR_MS), useCurrentSite().timeZone);
  return (
    <Section label="Exceptions">
      {exceptions.length === 0 && (
        <ListRow
          icon="calendar"
          title="No upcoming exceptions"
          subtitle="An exception arms the site on a holiday, or disarms it for late work."
        />
      )}
      {exceptions.map((exception) => (
        <ExceptionRow key={exception.id} exception={exception} today={today} />
      ))}
    </Section>
  );
}
