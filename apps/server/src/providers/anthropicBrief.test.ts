import { describe, expect, it, vi } from 'vitest';
import { startFakeUpstream, type FakeResponse } from '../../test/fakeUpstream';
import { createAnthropicBrief } from './anthropicBrief';

const PROMPT = { system: 'Write a brief.', user: '{"pain":4.5}' };
const TEXT_BLOCK = { type: 'text', text: '{"summary":"Stable."}' };
const THINKING_BLOCK = { type: 'thinking', thinking: '', signature: 'signature' };
const WAIT_OPTIONS = { timeout: 10_000 };

function createMessageResponse(stopReason: string, content: object[] = [TEXT_BLOCK]) {
  return { body: { id: 'msg_1', type: 'message', role: 'assistant', content, stop_reason: stopReason } };
}

async function startProvider(response: FakeResponse) {
  const { url, requests } = await startFakeUpstream(response);
  const generateBrief = createAnthropicBrief({ apiKey: 'test-key', baseUrl: url, model: 'test-model' });
  const controller = new AbortController();
  return { requestCompletion: () => generateBrief(PROMPT, controller.signal), controller, requests };
}

describe('the Anthropic provider', () => {
  it('authenticates with the configured key', async () => {
    const { requestCompletion, requests } = await startProvider(createMessageResponse('end_turn'));
    await requestCompletion();
    expect(requests[0]?.headers.authorization).toBe('Bearer test-key');
  });

  it('requests structured output for the prompt from the configured model', async () => {
    const { requestCompletion, requests } = await startProvider(createMessageResponse('end_turn'));
    await requestCompletion();
    expect(requests[0]?.url.pathname).toBe('/v1/messages');
    expect(JSON.parse(requests[0]?.body ?? '')).toMatchObject({
      model: 'test-model',
      system: PROMPT.system,
      messages: [{ role: 'user', content: PROMPT.user }],
      output_config: {
        effort: 'low',
        format: { type: 'json_schema', schema: { required: ['summary', 'questions', 'changes'] } },
      },
    });
  });

  it('returns the text block that follows a thinking block', async () => {
    const { requestCompletion } = await startProvider(
      createMessageResponse('end_turn', [THINKING_BLOCK, TEXT_BLOCK]),
    );
    expect(await requestCompletion()).toEqual({ kind: 'complete', text: TEXT_BLOCK.text });
  });

  it.each([
    ['refusal', 'refused'],
    ['max_tokens', 'incomplete'],
    ['schema_enforcement_failed', 'incomplete'],
  ])('reports stop reason %s as %s', async (stopReason, kind) => {
    const { requestCompletion } = await startProvider(createMessageResponse(stopReason));
    expect(await requestCompletion()).toEqual({ kind });
  });

  it('reports a message with no text block as incomplete', async () => {
    const { requestCompletion } = await startProvider(createMessageResponse('end_turn', []));
    expect(await requestCompletion()).toEqual({ kind: 'incomplete' });
  });

  it.each([
    [401, 1],
    [529, 2],
  ])('reports status %i as unavailable after %i attempts', async (status, expectedAttemptCount) => {
    const { requestCompletion, requests } = await startProvider({ status, body: { type: 'error' } });
    await expect(requestCompletion()).rejects.toMatchObject({
      code: 'upstreamUnavailable',
      upstreamStatus: status,
    });
    expect(requests).toHaveLength(expectedAttemptCount);
  });

  it('closes a hanging request when the signal aborts', async () => {
    const { requestCompletion, controller, requests } = await startProvider('hang');
    const completion = requestCompletion();
    await vi.waitFor(() => expect(requests).toHaveLength(1), WAIT_OPTIONS);
    controller.abort();
    await expect(completion).rejects.toMatchObject({ code: 'upstreamUnavailable' });
    await vi.waitFor(() => expect(requests[0]?.isClosed).toBe(true), WAIT_OPTIONS);
  });
});
