import { Button } from './Button';

interface NextPageButtonProps {
  label: string;
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
}

/** Loads the next page of an infinite query, or retries it. Renders nothing after the last page. */
export function NextPageButton({ label, query }: NextPageButtonProps) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? 'They didn’t load. Try again' : label}
      variant="link"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
