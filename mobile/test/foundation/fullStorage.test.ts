import { act, renderHook } from '@testing-library/react-native';
import { useWritten } from '../../src/components/chat/useWritten';
import { Draft } from '../../src/lib/drafts/draft';
import { outbox, runOutbox, sendMessage } from '../../src/lib/outbox';
import { startSession } from '../../src/lib/session';
import { accountStorage } from '../../src/lib/storage';
import { showToast } from '../../src/lib/toasts';
import { sessionOf } from './server';

jest.mock('../../src/lib/toasts');

// MMKV throws when its file cannot grow, and an uncaught error closes a release build.
beforeAll(() => {
  startSession(sessionOf('mila'));
  jest.spyOn(accountStorage('mila'), 'set').mockImplementation((key) => {
    throw new Error(`Failed to set value for key "${key}"!`);
  });
});

test('on a full disk, a form can still be filled in, and says once that it is not saved', async () => {
  const draft = new Draft('mila', 'offer');
  draft.saveValues({ title: 'Fairphone' });
  const pick = jest.fn(async () => undefined);
  await draft.photos.keeping!.whilePicking(pick);
  expect(pick).toHaveBeenCalled();
  expect(draft.keyForSending()).toBe(draft.keyForSending());
  expect(jest.mocked(showToast).mock.calls).toEqual([[expect.stringContaining('full'), 'failure']]);
});

test('on a full disk, a message can still be written and sent', () => {
  const { result } = renderHook(() => useWritten('chat'));
  act(() => result.current[1]({ text: 'Hello' }));
  const stop = runOutbox('mila', jest.fn());
  sendMessage('chat', result.current[0]);
  expect(outbox.get()).toMatchObject([{ text: 'Hello' }]);
  stop();
});
