import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHelpUnavailableReason } from '@/hooks/dispatch/useHelpUnavailableReason';

import { RequestHelpSheet, type HelpTarget } from './RequestHelpSheet';

interface RequestHelpButtonProps extends HelpTarget {
  /** Another button in the same row. */
  leading?: ReactNode;
}

/** While help cannot be requested, it is disabled, with the reason and a way to the dialer. */
export function RequestHelpButton({ leading, ...target }: RequestHelpButtonProps) {
  const unavailableReason = useHelpUnavailableReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAvailable = unavailableReason === null;
  const openSheet = () => setIsSheetOpen(true);
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {leading}
        <Button
          label="Request help"
          icon="emergency"
          variant={isAvailable ? 'danger' : 'secondary'}
          isDisabled={!isAvailable}
          onPress={openSheet}
          className="shrink grow px-2"
        />
      </View>
      {!isAvailable && (
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted" className="flex-1">
            {unavailableReason}
          </Text>
          <Button
            label="Call for help"
            icon="phone"
            variant="danger"
            size="small"
            onPress={openSheet}
            className="max-w-[55%]"
          />
        </View>
      )}
      <RequestHelpSheet {...target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
