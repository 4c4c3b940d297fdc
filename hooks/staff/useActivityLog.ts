import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';

/** The org's activity entries, newest first. */
export function useActivityLog() {
  const { client } = useApi();
  return useInfiniteQuery({
    queryKey: ['get', '/activity'],
    queryFn: ({ pageParam: cursor, signal }) =>
      readBody(client.GET('/activity', { params: { query: { cursor } }, signal })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    staleTime: 0,
  });
}
