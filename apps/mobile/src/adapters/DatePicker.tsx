import { toIsoDate, toLocalNoon } from '@hearthfile/domain';
import type { DatePickerProps } from '@hearthfile/ui';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <InlineCalendar {...props} />;
}

function InlineCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(props.value)}
      minimumDate={toLocalNoon(props.minimumDate)}
      maximumDate={toLocalNoon(props.maximumDate)}
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      themeVariant={props.colorScheme}
      style={styles.calendar}
      onValueChange={(_event, date) => props.onChange(toIsoDate(date))}
    />
  );
}

/** The library's component would reset the dialog's selection each time its parent renders. */
function DateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(props.value),
      minimumDate: toLocalNoon(props.minimumDate),
      maximumDate: toLocalNoon(props.maximumDate),
      onValueChange: (_event, date) => props.onChange(toIsoDate(date)),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
