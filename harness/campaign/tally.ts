/** How often each thing happened, so that a run which tried nothing can be told from a clean one. */
export type Tally<Name extends string> = Partial<Record<Name, number>>;

export function count<Name extends string>(
  tally: Tally<Name>,
  name: Name,
  times = 1,
) {
  tally[name] = (tally[name] ?? 0) + times;
}
