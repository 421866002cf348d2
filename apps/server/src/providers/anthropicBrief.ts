import Anthropic, { APIError } from '@anthropic-ai/sdk';
import { zodOutputFormat } from '@anthropic-ai/sdk/helpers/zod';
import { briefResponseSchema } from '@quiltday/contracts/brief';
import { UpstreamError } from '../errors';
import type { BriefCompletion, GenerateBrief } from './briefProvider';

// Thinking tokens count towards this limit. The brief itself needs about 400.
const MAX_OUTPUT_TOKENS = 2048;

interface AnthropicOptions {
  apiKey: string;
  baseUrl: string;
  model: string;
}

function toCompletion(message: Anthropic.Message): BriefCompletion {
  if (message.stop_reason === 'refusal') return { kind: 'refused' };
  const textBlock = message.content.find((block) => block.type === 'text');
  if (message.stop_reason !== 'end_turn' || textBlock === undefined) return { kind: 'incomplete' };
  return { kind: 'complete', text: textBlock.text };
}

export function createAnthropicBrief({ apiKey, baseUrl, model }: AnthropicOptions): GenerateBrief {
  // Each option overrides an SDK environment variable. Debug logs and traces would hold the prompt.
  const client = new Anthropic({ apiKey, baseURL: baseUrl, logLevel: 'warn', openTelemetry: false });
  const format = zodOutputFormat(briefResponseSchema);

  return async ({ system, user }, signal) => {
    try {
      // `messages.parse` would throw on a refusal before its stop reason could be read.
      const message = await client.messages.create(
        {
          model,
          max_tokens: MAX_OUTPUT_TOKENS,
          system,
          messages: [{ role: 'user', content: user }],
          output_config: { effort: 'low', format },
        },
        { signal, maxRetries: 1 },
      );
      return toCompletion(message);
    } catch (error) {
      const status: unknown = error instanceof APIError ? error.status : undefined;
      throw new UpstreamError('Anthropic', typeof status === 'number' ? status : undefined);
    }
  };
}
