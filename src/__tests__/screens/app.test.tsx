import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import axios from 'axios';
import { AccessibilityInfo } from 'react-native';
import App from '../../../App';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createTestServices } from '../../../test/testServices';
import type { Services } from '../../services/services';

async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function launchSignedIn(overrides?: Partial<Services>) {
  axios.defaults.adapter = createInMemoryServer().adapter;
  const device = createTestServices(overrides);
  render(<App services={device.services} />);
  await pressControl('Sign in');
  fireEvent.changeText(
    await screen.findByLabelText('Display name'),
    'Test Archer',
  );
  await pressControl('18 or over', 'radio');
  await pressControl('Get started');
  return device;
}

async function startKeypadRound() {
  await pressControl(/New session/);
  await act(() => jest.advanceTimersByTimeAsync(100));
  await pressControl('Start scoring');
  await pressControl('Keypad', 'radio');
}

beforeEach(() => jest.useFakeTimers());

test('an end can be scored through accessible controls alone, and each total is announced', async () => {
  await launchSignedIn();
  await startKeypadRound();

  for (const label of ['X', '10', '9', '9', '8', 'M']) {
    fireEvent.press(
      within(screen.getByTestId('keypad')).getByRole('button', { name: label }),
    );
  }
  await pressControl('Confirm end');

  expect(
    screen.getByLabelText('End 1: X, 10, 9, 9, 8, M. Subtotal 46'),
  ).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Total 46 out of 60',
  );
});

test('an arrow entered while the storage is full is reported, and stored by the retry', async () => {
  const { services, storages } = await launchSignedIn();
  await startKeypadRound();
  Object.values(storages).forEach(storage => (storage.isFull = true));
  await pressControl('9');
  expect(screen.getByText(/^Can't save to this phone/)).toBeOnTheScreen();

  Object.values(storages).forEach(storage => (storage.isFull = false));
  await pressControl('Try again');
  screen.unmount();
  render(<App services={services} />);
  await pressControl('Continue');

  expect(await screen.findByTestId('total')).toHaveTextContent('9');
});

test('a render error is confined to its screen, which offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchSignedIn({
    DatePicker() {
      throw new Error('Render failure');
    },
  });
  await pressControl(/New session/);
  expect(
    await screen.findByText('This screen stopped working'),
  ).toBeOnTheScreen();

  await pressControl('Back');

  expect(
    await screen.findByRole('heading', { name: 'Train' }),
  ).toBeOnTheScreen();
});

test('an unreadable keychain leads to Sign-in', async () => {
  const { services } = createTestServices();
  jest
    .spyOn(services.tokenStore, 'loadToken')
    .mockRejectedValue(new Error('Keystore is unavailable'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  render(<App services={services} />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
