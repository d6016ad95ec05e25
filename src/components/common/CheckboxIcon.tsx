import { AppIcon } from './AppIcon';

/** The box of a row that has the role `checkbox`. */
export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <AppIcon name="checkbox-marked" />
  ) : (
    <AppIcon name="checkbox-blank-outline" color="inputOutline" />
  );
}
