const DOUBLE_TAP_MS = 400;

/** Keeps a screen as it is until a double tap would be over, so that its second half lands on nothing new. */
export async function outlastingDoubleTap<T>(work: T | Promise<T>): Promise<T> {
  const [result] = await Promise.all([work, new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
  return result;
}
