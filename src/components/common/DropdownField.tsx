import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import type { PickerOption } from '../dialogs/OptionList';
import { OptionPickerDialog } from '../dialogs/OptionPickerDialog';
import { OptionRow } from './OptionRow';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DropdownFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/**
 * A choice from a short list. The library's own trigger has no accessibility role or value, so it
 * is invisible and only anchors the list, which PickerField opens.
 */
export function DropdownField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: DropdownFieldProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const listSize = { width: Math.min(width - 2 * SPACING.xl, 360), maxHeight: height * 0.75 };
  const selectedOption = options.find((option) => option.value === value);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The library's component is slow to mount, so a field has none until its list first opens.
  const [openCount, setOpenCount] = useState(0);
  useEffect(() => dropdownRef.current?.open(), [openCount]);

  async function openOptions() {
    Keyboard.dismiss();
    // The library's list is one accessibility element, in which VoiceOver can reach no option.
    if (await AccessibilityInfo.isScreenReaderEnabled()) {
      setIsDialogOpen(true);
    } else {
      setOpenCount((count) => count + 1);
    }
  }

  return (
    <View>
      {openCount > 0 && (
        <View aria-hidden style={styles.anchor}>
          <Dropdown
            ref={dropdownRef}
            // The default mode misplaces the list under edge-to-edge on Android.
            mode="modal"
            data={options}
            value={selectedOption}
            labelField="label"
            valueField="value"
            autoScroll={false}
            onChange={(option: PickerOption<Value>) => onChange(option.value)}
            renderItem={(option: PickerOption<Value>) => (
              <OptionRow
                label={option.label}
                description={option.description}
                isSelected={option.value === value}
              />
            )}
            accessibilityLabel={fieldProps.label}
            itemAccessibilityLabelField="label"
            activeColor={colors.primaryContainer}
            backgroundColor={colors.backdrop}
            containerStyle={[styles.list, listSize]}
            placeholder=""
            selectedTextStyle={styles.hidden}
          />
        </View>
      )}
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label ?? null}
        onPress={() => void openOptions()}
      />
      {isDialogOpen && (
        <OptionPickerDialog
          title={fieldProps.label}
          options={options}
          selectedValue={value ?? undefined}
          onSelect={(selectedValue) => {
            setIsDialogOpen(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { ...StyleSheet.absoluteFill, opacity: 0 },
  hidden: { display: 'none' },
  list: {
    // On a tablet the library ignores the mode and starts the list at the field's left edge.
    left: 0,
    alignSelf: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 0,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.dialog,
  },
}));
