import type { Session } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import { waitFor } from '@/dev/stack/wait';

/** Requests one media URL of each kind, as soon as the camera has a recording. */
export async function createMediaUrls({ api }: Session, cameraId: string) {
  const path = { cameraId };
  const query = { from: '2000-01-01T00:00:00Z', to: '2100-01-01T00:00:00Z' };
  const { span, previewUrl } = await waitFor('a recording', async () => {
    const { spans, previewUrl } = await requireData(
      api.GET('/cameras/{cameraId}/timeline/coverage', { params: { path, query } }),
    );
    return spans[0] && { span: spans[0], previewUrl };
  });
  const { liveUrl } = await requireData(api.GET('/cameras/{cameraId}', { params: { path } }));
  const { url: exportUrl } = await requireData(
    api.POST('/cameras/{cameraId}/exports', { params: { path }, body: span }),
  );
  return { liveUrl, previewUrl: `${previewUrl}?at=${span.to}`, exportUrl };
}

export function getMediaToken(url: string) {
  return url.replace(/^.*\/media\/([^/]+)\/.*$/, '$1');
}
