export function describeDeletion(documentCount: number): string {
  const recoveryHint = 'You can bring it back from a restore point.';
  if (documentCount === 0) return recoveryHint;
  return `${documentCount === 1 ? 'Its document goes' : `Its ${documentCount} documents go`} with it. ${recoveryHint}`;
}
