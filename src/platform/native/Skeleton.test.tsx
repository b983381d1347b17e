import { renderAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Skeleton } from './Skeleton';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

it('renders one block for each height', async () => {
  await renderAsync(<Skeleton blockHeights={[120, 76]} />);

  const heights = screen.root
    .findAllByType('View')
    .flatMap(view => StyleSheet.flatten(view.props.style)?.height ?? []);
  expect(heights).toEqual([120, 76]);
});
