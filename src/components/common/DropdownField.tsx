import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { OptionRow } from './OptionRow';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DropdownOption<Value> {
  value: Value;
  label: string;
  /** A second line in the list. */
  description?: string;
}

interface DropdownFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: DropdownOption<Value>[];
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

  return (
    <View>
      <View aria-hidden style={styles.anchor}>
        <Dropdown
          ref={dropdownRef}
          // The default mode misplaces the list under edge-to-edge on Android.
          mode="modal"
          data={options}
          value={options.find((option) => option.value === value)}
          labelField="label"
          valueField="value"
          autoScroll={false}
          onChange={(option: DropdownOption<Value>) => onChange(option.value)}
          renderItem={(option: DropdownOption<Value>) => (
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
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        onPress={() => dropdownRef.current?.open()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { ...StyleSheet.absoluteFill, opacity: 0 },
  hidden: { display: 'none' },
  list: {
    paddingVertical: SPACING.sm,
    borderWidth: 0,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.dialog,
  },
}));
