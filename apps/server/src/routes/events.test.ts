import { describe, expect, it } from 'vitest';
import { createTestApp, readError } from '../../test/testApp';

describe('POST /events', () => {
  it('writes one log line that holds only the event name', async () => {
    const { sendPost, logLines } = createTestApp();
    await sendPost('/events', { name: 'trendsViewed' });
    const eventLines = logLines.filter((line) => line.includes('trendsViewed'));
    expect(eventLines.map((line) => JSON.parse(line))).toEqual([
      { level: 30, msg: 'event', event: 'trendsViewed' },
    ]);
  });

  it('rejects a name outside the closed list', async () => {
    const response = await createTestApp().sendPost('/events', { name: 'pain8' });
    expect(await readError(response)).toEqual([400, 'invalidRequest']);
  });
});
