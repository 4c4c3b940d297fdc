import { getErrorMessage, isConnectionError } from '@/lib/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  title = 'This didn’t load',
  isRetrying,
}: ErrorStateProps) {
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'serverOffline' : 'error'}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      message={getErrorMessage(error)}
      action={{
        label: 'Try again',
        icon: 'refresh',
        variant: 'outline',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
