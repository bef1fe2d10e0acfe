import { render, screen } from '@testing-library/react-native';
import { TextField } from '../../src/components/ui/TextField';

test('a long text leaves the scrolling to its form, and a chat message scrolls by itself', () => {
  render(
    <>
      <TextField kind="multiline" label="Description" value="" onChange={jest.fn()} />
      <TextField kind="message" label="Message" value="" onChange={jest.fn()} />
    </>,
  );
  expect(screen.getByLabelText('Description')).toHaveProp('scrollEnabled', false);
  expect(screen.getByLabelText('Message')).not.toHaveProp('scrollEnabled', false);
});
