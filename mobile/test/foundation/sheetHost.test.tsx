import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { queryClient } from '../../src/api/cache';
import { MethodChoice } from '../../src/components/orders/MethodChoice';
import { Sheet, SheetHost } from '../../src/components/ui/Sheet';
import { endSession, startSession, useIsSignedIn } from '../../src/lib/session';
import { sessionOf, stubFetch } from './server';

// Its mock draws a sheet in place. The library draws it in the host, where it outlives its screen.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('@gorhom/bottom-sheet/src'));
jest.unmock('react-native-reanimated');

function Screens({ children }: { children?: ReactNode }) {
  return (
    <>
      <Text>Screen</Text>
      {useIsSignedIn() && children}
    </>
  );
}

const appWith = (sheets?: ReactNode) => (
  <QueryClientProvider client={queryClient}>
    <SheetHost>
      <Screens>{sheets}</Screens>
    </SheetHost>
  </QueryClientProvider>
);

const sheet = (title: string, content?: ReactNode) => (
  <Sheet key={title} title={title} onClose={jest.fn()}>
    {content}
  </Sheet>
);

async function show(...sheets: ReactNode[]) {
  screen.rerender(appWith(sheets));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  // The library warns that its scroll view has no native node.
  jest.spyOn(console, 'warn').mockImplementation();
  stubFetch().mockReturnValue(new Promise(() => undefined));
  startSession(sessionOf('mila'));
  render(appWith());
});

afterEach(() => queryClient.clear());

test('a screen reader cannot reach the screen until its last sheet has closed', async () => {
  await show(sheet('First'), sheet('Second'));
  expect(screen.queryByText('Screen')).toBeNull();
  await show(sheet('First'));
  expect(screen.getByText('First')).toBeTruthy();
  expect(screen.queryByText('Screen')).toBeNull();
  await show();
  expect(screen.getByText('Screen')).toBeTruthy();
});

test("a screen reader hears none of the library's English labels", async () => {
  await show(sheet('Counter'));
  expect(screen.getByLabelText('Close')).toBeTruthy();
  expect(screen.queryAllByLabelText(/sheet/i)).toHaveLength(0);
});

test('a sheet that is closed before it has slid in does not stay behind', async () => {
  await show(sheet('Counter'));
  expect(screen.getByText('Counter')).toBeTruthy();
  await show();
  expect(screen.queryByText('Counter', { includeHiddenElements: true })).toBeNull();
});

test('a session can end under a sheet that shows the account', async () => {
  const choice = { value: '', onChange: jest.fn(), error: undefined } as const;
  await show(sheet('Pay', <MethodChoice methods={['card']} totalCents={100} {...choice} />));
  expect(screen.getByRole('radio')).toBeTruthy();
  act(endSession);
  expect(screen.getByText('Screen')).toBeTruthy();
});
