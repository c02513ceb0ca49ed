export const CODE_LENGTH = 6;

/** Finds the code in copied text such as "Code : 123 456". Returns undefined when there is none. */
export function findCode(text: string): string | undefined {
  const match = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/.exec(text);
  return match ? `${match[1]}${match[2]}` : undefined;
}

/** The value of the code field after `text` was typed or pasted into it. */
export function normalizeCode(text: string): string {
  return findCode(text) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
