import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createPdfRoute } from '../dev/server/pdfRoute';

function postHtml(html: string, paperSize = 'Letter', contentType = 'text/html; charset=utf-8') {
  const request = { method: 'POST', headers: { 'Content-Type': contentType }, body: html };
  return createPdfRoute().request(`/?paperSize=${paperSize}`, request);
}

async function printHtml(html: string) {
  return Buffer.from(await (await postHtml(html)).arrayBuffer()).toString('latin1');
}

test.describe("the dev server's PDF route", () => {
  test('responds with a PDF of the requested paper size', async () => {
    expect(await printHtml('<p>Report</p>')).toMatch(/^%PDF-.*\/MediaBox \[0 0 612 792\]/s);
  });

  test('runs no script', async () => {
    const pdf = await printHtml('<title>original</title><script>document.title = "changed"</script>');
    expect(pdf).toContain('/Title (original)');
  });

  test('loads no resource', async () => {
    let requestCount = 0;
    const server = createServer((_request, response) => {
      requestCount++;
      response.end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    try {
      const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
      expect(await printHtml(`<img src="${url}"><iframe src="${url}"></iframe>`)).toMatch(/^%PDF-/);
      expect(requestCount).toBe(0);
    } finally {
      server.close();
    }
  });

  test('rejects an unknown paper size', async () => {
    expect((await postHtml('<p>Report</p>', 'A3')).status).toBe(400);
  });

  test('rejects a body that is not HTML', async () => {
    expect((await postHtml('Report', 'A4', 'text/plain')).status).toBe(415);
  });
});
