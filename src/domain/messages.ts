import * as z from 'zod/mini';

export const MAX_MESSAGE_LENGTH = 1000;

/** Counts code points, as the server does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export const messageSchema = z.object({
  text: z.string().check(
    z.trim(),
    z.minLength(1, 'messages.composer.required'),
    z.refine((text) => countCharacters(text) <= MAX_MESSAGE_LENGTH, 'messages.composer.tooLong'),
  ),
  urgent: z.boolean(),
});

export type MessageValues = z.infer<typeof messageSchema>;
