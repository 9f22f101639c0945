/** Sign in with Apple is offered on iOS alone. */
export function AppleButton(): null {
  return null;
}
