import { Button } from '@/components/ui/Button';
import type { SearchHistory } from '@/hooks/search/useSearchHistory';

export function EarlierSearchesButton({ history: { query } }: { history: SearchHistory }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? 'They didn’t load. Try again' : 'Show earlier searches'}
      variant="link"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
