import type { RestoreProgress } from '@hearthfile/backup';
import { formatCount, formatInteger } from '@hearthfile/domain';

/** The part of the bar that each step fills. */
const STEPS = {
  downloadingRows: { startFraction: 0, endFraction: 0.2, label: 'Checking your records' },
  downloadingDocuments: { startFraction: 0.2, endFraction: 0.85, label: 'Checking your documents' },
  backingUp: { startFraction: 0.85, endFraction: 0.95, label: 'Backing up what you have now' },
  writingRows: { startFraction: 0.95, endFraction: 1, label: 'Finishing up' },
} satisfies Record<
  RestoreProgress['step'],
  { startFraction: number; endFraction: number; label: string }
>;

export function describeProgress(progress: RestoreProgress | null): {
  fraction: number;
  label: string;
} {
  if (!progress) return { fraction: 0, label: 'Getting ready' };

  const { step, completedCount, totalCount } = progress;
  const { startFraction, endFraction, label } = STEPS[step];
  if (totalCount === 0) return { fraction: startFraction, label };
  return {
    fraction: startFraction + ((endFraction - startFraction) * completedCount) / totalCount,
    label:
      step === 'downloadingDocuments'
        ? `${formatInteger(completedCount)} of ${formatCount(totalCount, 'document')}`
        : label,
  };
}
