export function describeDeletion(documentCount: number): string {
  const recovery = 'You can bring it back from a restore point.';
  if (documentCount === 0) return recovery;
  return `${documentCount === 1 ? 'Its document goes' : `Its ${documentCount} documents go`} with it. ${recovery}`;
}
