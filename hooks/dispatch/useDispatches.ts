import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';

const PATH = '/sites/{siteId}/dispatches';

/** A site's dispatches, newest first. */
export function useDispatches(siteId: string) {
  const { client } = useApi();
  return useInfiniteQuery({
    queryKey: ['get', PATH, siteId],
    queryFn: ({ pageParam: cursor, signal }) =>
      readBody(client.GET(PATH, { params: { path: { siteId }, query: { cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.dispatches),
  });
}
