import { AUTO_LOCK_SECONDS_OPTIONS, type Settings } from '@hearthfile/domain';
import { Card, RadioRow, Row, Sheet } from '@hearthfile/ui';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';

import { useSetting } from '../app/AppRuntime';

type AutoLockSeconds = Settings['autoLockSeconds'];

const LABELS = { 0: 'Immediately', 60: 'After 1 minute', 300: 'After 5 minutes' } satisfies Record<
  AutoLockSeconds,
  string
>;

export function AutoLockRow(): ReactNode {
  const [autoLockSeconds, setAutoLockSeconds] = useSetting('autoLockSeconds');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(seconds: AutoLockSeconds): void {
    setAutoLockSeconds(seconds);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row
        icon={Timer}
        title="Auto-lock"
        value={LABELS[autoLockSeconds]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Auto-lock"
          message="How soon your vault locks after you leave Hearthfile."
          onClose={() => setIsSheetOpen(false)}
        >
          <Card>
            {AUTO_LOCK_SECONDS_OPTIONS.map((seconds) => (
              <RadioRow
                key={seconds}
                title={LABELS[seconds]}
                isSelected={seconds === autoLockSeconds}
                onPress={() => selectOption(seconds)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
