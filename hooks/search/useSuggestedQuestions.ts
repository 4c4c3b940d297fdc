import { useCameras } from '@/hooks/cameras/useCameras';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { listSuggestedQuestions } from '@/lib/search/suggestions';

export function useSuggestedQuestions(): string[] {
  const cameras = useCameras(useCurrentSite().id).data;
  return listSuggestedQuestions(cameras?.[0]?.name);
}
