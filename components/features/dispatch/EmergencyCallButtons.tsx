import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSiteContacts } from '@/hooks/dispatch/useSiteContacts';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { NATIONAL_EMERGENCY_NUMBER, openDialer } from '@/lib/dispatch/dialer';

/** Opens the dialer with the site's local emergency number, or with 911. Works offline. */
export function EmergencyCallButtons() {
  const { data: contacts } = useSiteContacts(useCurrentSite().id);
  const number = contacts?.localEmergencyNumber ?? NATIONAL_EMERGENCY_NUMBER;
  const hasLocalNumber = number.dialable !== NATIONAL_EMERGENCY_NUMBER.dialable;
  return (
    <>
      <Text variant="caption" color="muted" className="text-center">
        {hasLocalNumber
          ? `${number.formatted} serves this site. 911 reaches the town that you’re in now.`
          : 'This dials 911, which reaches the town that you’re in now. Give them the site’s address.'}
      </Text>
      <Button
        label="Call local emergency services"
        icon="phone"
        variant="danger"
        onPress={() => openDialer(number)}
        className="px-2"
      />
      {hasLocalNumber && (
        <Button
          label="Call 911"
          variant="dangerOutline"
          onPress={() => openDialer(NATIONAL_EMERGENCY_NUMBER)}
        />
      )}
    </>
  );
}
