import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ConfirmSheet } from '../../src/components/ui/ConfirmSheet';
import { ApiError } from '../../src/lib/apiError';

function renderSheet(onConfirm: () => Promise<unknown>) {
  const onClose = jest.fn();
  render(
    <ConfirmSheet
      title="Pay?"
      message="At once."
      confirmLabel="Pay €40.00"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  return onClose;
}

const pay = () => fireEvent.press(screen.getByRole('button', { name: 'Pay €40.00' }));

test('a double tap confirms once, then the sheet closes', async () => {
  const onConfirm = jest.fn(async () => undefined);
  const onClose = renderSheet(onConfirm);
  await act(async () => [pay(), pay()]);
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a refusal is shown, and the sheet stays', async () => {
  const onClose = renderSheet(() => Promise.reject(ApiError.of('wallet.insufficient', 409)));
  await act(async () => pay());
  expect(screen.getByRole('alert')).toHaveTextContent('Insufficient balance');
  expect(onClose).not.toHaveBeenCalled();
});

test('the back button closes the sheet and not the screen', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = renderSheet(jest.fn());
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalled();
});
