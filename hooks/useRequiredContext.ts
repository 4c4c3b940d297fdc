import { use, type Context } from 'react';

/** Reads `context`, and throws if no provider named `providerName` is above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`The component must be rendered inside ${providerName}`);
  return value;
}
