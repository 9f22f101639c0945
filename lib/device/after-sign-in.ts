let waiting: (() => void) | null = null;

/** Remembers what a guest was doing when they were asked to sign in, or with null forgets it. */
export function doAfterSignIn(action: (() => void) | null): void {
  waiting = action;
}

export function finishGuestAction(): void {
  const action = waiting;
  waiting = null;
  action?.();
}
