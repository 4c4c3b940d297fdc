import { NextPageButton } from '@/components/ui/NextPageButton';
import type { SearchHistory } from '@/hooks/search/useSearchHistory';

export function EarlierSearchesButton({ history: { query } }: { history: SearchHistory }) {
  return <NextPageButton label="Show earlier searches" query={query} />;
}
