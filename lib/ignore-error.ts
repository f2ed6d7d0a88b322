/** The rejection handler of a step whose failure loses nothing. */
export function ignoreError(): void {}
