/** Identifies a request by its endpoint and input. */
export function getRequestKey(call: {id: string}, input: unknown): string {
  return JSON.stringify([call.id, input]);
}
