import { getToday } from '@hearthfile/domain';
import { type ReactNode, useContext, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../controls/Button';
import { useNativeViews } from '../native/NativeViews';
import { IsCoveredContext } from '../overlays/Coverable';
import { Sheet } from '../overlays/Sheet';
import { useTheme } from '../theme/theme';

/** Without an explicit minimum, Android's picker stops at 1970. */
const MINIMUM_DATE = '1900-01-01';
const DEFAULT_MAXIMUM_DATE = '2100-12-31';

interface DatePromptProps {
  title: string;
  value: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The system's date picker: its own dialog on Android, and inside a sheet elsewhere. */
export function DatePrompt({
  title,
  value,
  maximumDate = DEFAULT_MAXIMUM_DATE,
  onChange,
  onClose,
}: DatePromptProps): ReactNode {
  const { DatePicker } = useNativeViews();
  const { colors, colorScheme } = useTheme();
  const isCovered = useContext(IsCoveredContext);
  const [selectedDate, setSelectedDate] = useState(value || getToday());

  function confirmDate(date: string): void {
    onClose();
    onChange(date);
  }

  const pickerProps = {
    value: selectedDate,
    minimumDate: MINIMUM_DATE,
    maximumDate,
    accessibilityLabel: title,
    colorScheme,
    accentColor: colors.accent,
    onDismiss: onClose,
  };
  if (Platform.OS === 'android') {
    // The dialog is a window of its own, which no view of the app can cover.
    return !isCovered && <DatePicker {...pickerProps} onChange={confirmDate} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker {...pickerProps} onChange={setSelectedDate} />
      <Button label="Done" onPress={() => confirmDate(selectedDate)} />
    </Sheet>
  );
}
