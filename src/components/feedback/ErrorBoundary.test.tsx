import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('offers a way back after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn((): string => {
    throw new Error('render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getText.mockReturnValue('Map');
  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));

  expect(screen.getByText('Map')).toBeOnTheScreen();
});
