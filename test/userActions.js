import { act, fireEvent, screen } from '@testing-library/react-native';

const RENDER_PASS_COUNT = 6;

/**
 * Advances the fake clock. React renders only when `act` ends, so the time passes in several steps
 * to let a response, its render and the next request follow one another.
 */
export async function advanceTime(durationMs = 600) {
  for (let index = 0; index < RENDER_PASS_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(Math.ceil(durationMs / RENDER_PASS_COUNT)));
  }
}

/** Presses the control with that role and accessible name, and waits for what follows. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);

export const pressTab = (name) => pressControl('tab', name);

/** Replaces the text of the field with that label. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
