import { readFile } from 'node:fs/promises';

import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';

import { CENTER_CONDITIONS, type MonitoringCenter } from '../stack/monitoring-center';

import { renderDocument } from './console';

const noteSchema = z
  .string()
  .trim()
  .transform((note) => note || undefined);
const conditionForm = z.object({ condition: z.enum(CENTER_CONDITIONS) });
const dispatchForm = z.object({
  state: z.enum(['accepted', 'dispatched', 'closed', 'failed']).optional(),
  note: noteSchema,
});
const eventForm = z.object({
  cameraId: z.string(),
  service: z.enum(['police', 'fire', 'medical']).optional(),
  note: noteSchema,
});

/** The targets of the operator panel's forms and links. */
export function createOperatorRoutes({ operator, setCondition }: MonitoringCenter) {
  async function renderLiveCamera({ id, name }: { id: string; name: string }) {
    const { liveUrl } = await operator.openLiveVideo(id);
    return html`<section aria-label="${name}">
      <h2>${name}</h2>
      <video data-playlist="${liveUrl}" width="100%" autoplay muted controls></video>
    </section>`;
  }

  return new Hono()
    .basePath('/operator')
    .post('/condition', async (context) => {
      await setCondition(conditionForm.parse(await context.req.parseBody()).condition);
      return context.redirect('/');
    })
    .post('/dispatches/:dispatchId', async (context) => {
      await operator.updateDispatch(
        context.req.param('dispatchId'),
        dispatchForm.parse(await context.req.parseBody()),
      );
      return context.redirect('/');
    })
    .post('/events/:eventId', async (context) => {
      const eventId = context.req.param('eventId');
      const { cameraId, service, note } = eventForm.parse(await context.req.parseBody());
      if (service) await operator.startDispatch({ cameraId, eventId, service, note });
      else if (note) await operator.addEventNote(eventId, note);
      return context.redirect('/');
    })
    .get('/events/:eventId/clip', async (context) => {
      const clip = await operator.openClip(context.req.param('eventId'));
      return context.redirect(clip.url);
    })
    .get('/sites/:siteId/live', async (context) => {
      const { site, cameras } = await operator.getSite(context.req.param('siteId'));
      const body = html`<main>${await Promise.all(cameras.map(renderLiveCamera))}</main>
        <script src="/operator/hls.js"></script>
        <script>
          document.querySelectorAll('video').forEach((video) => {
            const player = new Hls();
            player.loadSource(video.dataset.playlist);
            player.attachMedia(video);
          });
        </script>`;
      return context.html(renderDocument(`Live: ${site.name}`, body));
    })
    .get('/hls.js', async (context) => {
      const script = await readFile(require.resolve('hls.js/dist/hls.min.js'), 'utf8');
      return context.body(script, 200, { 'content-type': 'text/javascript' });
    })
    .onError((error, context) =>
      context.html(
        renderDocument(
          'The action failed',
          html`<p>${error.message}</p>
            <a href="/">Back</a>`,
        ),
        400,
      ),
    );
}
