import type { ContentPart } from './model-server-client.ts';

/** The only way that users' text enters a prompt. */
export function createDataPart(data: object): ContentPart {
  // Unescaped, text such as <|im_end|> would be tokenised as a control token and end the user's message.
  return { type: 'text', text: JSON.stringify(data).replaceAll('<', '\\u003c') };
}
