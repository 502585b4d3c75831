import {
  type BirthdayInput,
  EMPTY_BIRTHDAY,
  isEmptyBirthday,
  MONTH_NAMES,
} from '@stampwell/domain';
import {type Ref, useState} from 'react';
import {Keyboard, StyleSheet, type TextInput, View} from 'react-native';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {ChoiceChips} from '../../../components/ui/ChoiceChips';
import {FieldMessage} from '../../../components/ui/FieldMessage';
import {PickerField} from '../../../components/ui/PickerField';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {TextField} from '../../../components/ui/TextField';
import {spacing} from '../../../theme';

interface BirthdayFieldProps {
  value: BirthdayInput;
  error?: string;
  /** Receives the day's input. */
  ref: Ref<TextInput>;
  onChange(value: BirthdayInput): void;
}

/** The month is chosen by name, so that no country's order of day and month can be misread. */
export function BirthdayField({
  value,
  error,
  ref,
  onChange,
}: BirthdayFieldProps) {
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function openMonthSheet() {
    Keyboard.dismiss();
    setIsChoosingMonth(true);
  }

  function selectMonth(monthName: string) {
    setIsChoosingMonth(false);
    onChange({...value, monthName});
  }

  return (
    <View style={styles.field}>
      <SectionTitle>Birthday (optional)</SectionTitle>
      {/* Above the inputs, where the keyboard cannot cover it. */}
      <FieldMessage error={error} hint="The year can be left out." />
      <View style={styles.row}>
        <View style={styles.day}>
          <TextField
            ref={ref}
            label="Day"
            inputMode="numeric"
            maxLength={2}
            value={value.day}
            onChangeText={day => onChange({...value, day})}
          />
        </View>
        <View style={styles.month}>
          <PickerField
            label="Month"
            value={value.monthName.slice(0, 3)}
            onPress={openMonthSheet}
          />
        </View>
        <View style={styles.year}>
          <TextField
            label="Year"
            inputMode="numeric"
            maxLength={4}
            value={value.year}
            onChangeText={year => onChange({...value, year})}
          />
        </View>
      </View>
      {!isEmptyBirthday(value) && (
        <Button
          label="Remove the birthday"
          variant="text"
          onPress={() => onChange(EMPTY_BIRTHDAY)}
          style={styles.removeButton}
        />
      )}
      <BottomSheet
        isVisible={isChoosingMonth}
        title="Month"
        onClose={() => setIsChoosingMonth(false)}>
        <ChoiceChips
          label="Month"
          layout="grid"
          options={MONTH_NAMES}
          value={value.monthName}
          onChange={selectMonth}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs + 2},
  row: {flexDirection: 'row', gap: spacing.sm},
  day: {flex: 3},
  month: {flex: 5},
  year: {flex: 4},
  removeButton: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
