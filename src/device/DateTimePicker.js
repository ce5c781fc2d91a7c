import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, PlatformColor, Pressable, StyleSheet, View } from 'react-native';

// The library's component resets an open dialog to `value` whenever a callback prop changes, so the
// dialog is opened once, imperatively.
function AndroidPicker({ mode, timeZone, onChange, onDismiss, ...pickerProps }) {
  const reportChange = useEffectEvent((date) => onChange(date));
  const reportDismissal = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => reportChange(date),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

// iOS's picker is an inline view that reports every turn of the wheel, so it needs its own sheet.
function IosPicker({ value, timeZone, onChange, onDismiss, ...pickerProps }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent animationType="slide" onRequestClose={onDismiss}>
      <Pressable role="button" aria-label="Close" style={styles.backdrop} onPress={onDismiss} />
      <View style={[styles.sheet, { backgroundColor: PlatformColor('secondarySystemBackground') }]}>
        <View style={styles.toolbar}>
          <Button title="Cancel" onPress={onDismiss} />
          <Button title="Done" onPress={() => onChange(selectedDate)} />
        </View>
        <NativeDateTimePicker
          {...pickerProps}
          display="spinner"
          locale="en-AU"
          value={selectedDate}
          timeZoneName={timeZone}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

/** Presents itself while mounted, and calls onChange(date) or onDismiss once. */
export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: { alignItems: 'center', paddingBottom: 34 },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 8,
  },
});
