import type { NativeViews } from '@hearthfile/ui';
import { TextInput, View } from 'react-native';

export const nativeViews: NativeViews = {
  DatePicker: ({ value, minimumDate, maximumDate, onChange }) => (
    <TextInput
      testID="datePicker"
      value={value}
      onChangeText={(date) => {
        if (date >= minimumDate && date <= maximumDate) onChange(date);
      }}
    />
  ),
  PdfViewer: ({ accessibilityLabel }) => (
    <View testID="pdfViewer" aria-label={accessibilityLabel} />
  ),
};
