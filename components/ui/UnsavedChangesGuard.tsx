import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set after a successful save: the guard is lifted, and then `onSaved` runs. */
  isSaved?: boolean;
  /** Leaves the screen. Defaults to going back. */
  onSaved?: () => void;
}

/** Asks for confirmation before a screen with unsaved changes is left, by button or by gesture. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved = false,
  onSaved,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
