import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ScreenList } from './ScreenList';

test('leaves no flex gap between cells, which would defeat virtualization', () => {
  render(<ScreenList testID="list" bottomEdge="screen" data={[]} renderItem={null} />);
  const { contentContainerStyle } = screen.getByTestId('list').props;
  expect(StyleSheet.flatten(contentContainerStyle).gap).toBe(0);
});
