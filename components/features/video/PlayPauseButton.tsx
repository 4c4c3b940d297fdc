import type { ComponentProps } from 'react';

import { IconButton } from '@/components/ui/IconButton';

type PlayPauseButtonProps = Omit<ComponentProps<typeof IconButton>, 'icon' | 'label'> & {
  isPaused: boolean;
};

export function PlayPauseButton({ isPaused, ...props }: PlayPauseButtonProps) {
  return (
    <IconButton {...props} icon={isPaused ? 'play' : 'pause'} label={isPaused ? 'Play' : 'Pause'} />
  );
}
