import { createTaskQueue } from '@quiltday/core/async/taskQueue';
import { PAPER_SIZES } from '@quiltday/core/report/pdf/paperSize';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { renderPdf } from './renderPdf';

const MAX_HTML_BYTES = 1024 * 1024;

/** `POST /?paperSize=A4` with a `text/html` body responds with that document as a PDF. */
export function createPdfRoute(): Hono {
  const enqueueRender = createTaskQueue();
  return new Hono().post('/', bodyLimit({ maxSize: MAX_HTML_BYTES }), async (context) => {
    // This content type needs a CORS preflight, so an arbitrary web page cannot post to the route.
    if (!context.req.header('Content-Type')?.startsWith('text/html')) {
      return context.text('Content-Type must be text/html', 415);
    }
    const paperSize = PAPER_SIZES.find((size) => size === context.req.query('paperSize'));
    if (!paperSize) return context.text(`paperSize must be one of ${PAPER_SIZES.join(', ')}`, 400);

    const html = await context.req.text();
    const pdf = await enqueueRender(() => renderPdf(html, paperSize));
    return context.body(new Uint8Array(pdf), 200, { 'Content-Type': 'application/pdf' });
  });
}
