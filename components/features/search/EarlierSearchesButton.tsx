import type { SearchHistory } from '@/hooks/search/useSearchHistory';
import { NextPageButton } from '@/components/ui/NextPageButton';

export function EarlierSearchesButton({ history: { query } }: { history: SearchHistory }) {
  return <NextPageButton label="Show earlier searches" query={query} />;
}
