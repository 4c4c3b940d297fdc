import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useAddPasskey, usePasskeys } from '@/hooks/account/usePasskeys';
import { useServices } from '@/hooks/useServices';
import { setPasskeyOfferPending, usePasskeyOfferStore } from '@/lib/stores/passkey-offer-store';

/** Offers a passkey to a user who has just signed in with a code and has none. */
export function PasskeyOffer() {
  const { passkeys } = useServices();
  const isPending = usePasskeyOfferStore((state) => state.isPending) && passkeys.isSupported;
  const passkeysQuery = usePasskeys(isPending);
  const addition = useAddPasskey();
  if (!isPending || passkeysQuery.data?.length !== 0) return null;
  return (
    <View className="px-4 pb-3">
      <Card tone="info" className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconDisc icon="passkey" tone="info" />
          <View className="flex-1">
            <Text variant="heading">Skip the code next time</Text>
            <Text color="neutral">Sign in with your face or fingerprint.</Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Not now"
            variant="outline"
            size="small"
            className="grow"
            onPress={() => setPasskeyOfferPending(false)}
          />
          <Button
            label="Add a passkey"
            size="small"
            className="grow"
            isLoading={addition.isPending}
            onPress={() => addition.mutate()}
          />
        </View>
      </Card>
    </View>
  );
}
