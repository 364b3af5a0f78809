import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { runAndSettle } from './renderApp';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
type Name = string | RegExp;

export function getControl(role: ControlRole, name: Name): ReactTestInstance {
  return screen.getByRole(role, { name });
}

export function pressControl(role: ControlRole, name: Name): Promise<void> {
  const control = getControl(role, name);
  return runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** The second press arrives before the first one has had any effect. */
export function doublePressButton(name: Name): Promise<void> {
  const button = getControl('button', name);
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Runs a screen reader action. A touch on a tile needs native gestures, which Jest lacks. */
export function runAccessibilityAction(label: string, actionName = 'activate'): Promise<void> {
  const element = screen.getByLabelText(label);
  return runAndSettle(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function tapTile(label: string): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'tap'));
}

export function openTileMenu(label: string): Promise<void> {
  return tapTile(`Menu for ${label}`);
}

export function typeText(label: string, text: string): Promise<void> {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function setSlider(label: string, value: number): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'slidingComplete', value));
}

export function pressAndroidBack(): Promise<void> {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function getLabel({ props }: ReactTestInstance): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}

export function listControlLabels(role: ControlRole, state?: { checked: boolean }): string[] {
  return screen.queryAllByRole(role, state).map(getLabel);
}

export function listTileLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Menu for /)
    .map(menu => getLabel(menu).replace('Menu for ', ''));
}
