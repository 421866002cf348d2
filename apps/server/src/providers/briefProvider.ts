import type { BriefPrompt } from '@quiltday/core/report/brief/briefPrompt';

/** `text` is the model's unchecked output. `incomplete` is any early stop other than a refusal. */
export type BriefCompletion =
  { kind: 'complete'; text: string } | { kind: 'refused' } | { kind: 'incomplete' };

/** Rejects when the provider is unavailable or `signal` aborts. */
export type GenerateBrief = (prompt: BriefPrompt, signal: AbortSignal) => Promise<BriefCompletion>;
