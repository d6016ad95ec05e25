import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

type Name = string | RegExp;
type Element = Parameters<typeof fireEvent.press>[0];

async function pressElement(element: Element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export function findButton(name: Name) {
  return screen.findByRole('button', { name, disabled: false });
}

export function findInDialog(text: Name) {
  return waitFor(() => within(screen.getByTestId('dialog')).getByText(text));
}

export async function pressText(text: Name) {
  await pressElement(await screen.findByText(text));
}

export async function pressButton(name: Name) {
  await pressRole('button', name);
}

export async function pressRole(role: string, name: Name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressInDialog(text: Name) {
  await pressElement(await findInDialog(text));
}

export async function pressMenuItem(label: string) {
  await pressButton('More actions');
  await pressInDialog(label);
}

/** Replaces the text of the input with the given accessibility label. */
export async function typeText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

/** Opens the DropdownField with the given label and picks an option. */
export async function chooseOption(fieldLabel: Name, optionLabel: Name) {
  await pressButton(fieldLabel);
  const list = await screen.findByLabelText(/ flatlist$/, { includeHiddenElements: true });
  await pressElement(within(list).getByText(optionLabel, { includeHiddenElements: true }));
}
