import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { Transcript } from '../../src/components/chat/Transcript';

const [, setScreenReader] = jest
  .mocked(AccessibilityInfo.addEventListener)
  .mock.calls.find(([event]) => (event as string) === 'screenReaderChanged') as unknown as [
  string,
  (isOn: boolean) => void,
];

test('a thread is inverted until a screen reader is turned on', async () => {
  await render(
    <Transcript
      lines={['line 3', 'line 2', 'line 1']}
      keyOf={(line) => line}
      renderLine={(line) => <Text>{line}</Text>}
      head={<></>}
      onHeadReached={() => undefined}
      justWritten={undefined}
    />,
  );
  const inTreeOrder = () => screen.getAllByText(/line/).map(({ props }) => props.children);
  expect(inTreeOrder()).toEqual(['line 3', 'line 2', 'line 1']);

  await act(async () => setScreenReader(true));
  expect(inTreeOrder()).toEqual(['line 1', 'line 2', 'line 3']);
});
