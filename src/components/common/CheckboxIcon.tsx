import { AppIcon } from './AppIcon';

/** The box of a row that has the role `checkbox`. */
export function CheckboxIcon({ isChecked, size }: { isChecked: boolean; size?: number }) {
  return isChecked ? (
    <AppIcon name="checkbox-marked" size={size} />
  ) : (
    <AppIcon name="checkbox-blank-outline" size={size} color="inputOutline" />
  );
}
