import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (!value) throw new Error(`No ${providerName} is mounted above this component`);
  return value;
}
