import { toast } from 'sonner-native';

/** Posts to a /dev route, past the connection switch. A failure shows a toast and returns null. */
export async function postDevRoute<Reply>(
  apiUrl: string,
  path: string,
  body: object,
): Promise<Reply | null> {
  try {
    const response = await fetch(`${apiUrl}/dev${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    if (response.ok) return reply;
    toast.error(reply.message);
  } catch {
    toast.error(`The dev API at ${apiUrl} does not answer yet.`);
  }
  return null;
}
