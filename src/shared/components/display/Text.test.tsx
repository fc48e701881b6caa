import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from './Text';

function renderText(fontScale, props = {}) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Text {...props}>Kick-off</Text>);
  return screen.getByText('Kick-off');
}

it('follows the system text size', () => {
  expect(renderText(1.5)).toHaveStyle({ fontSize: 24, lineHeight: 36 });
});

it('limits the line height together with the font size', () => {
  expect(renderText(2, { variant: 'heading' })).toHaveStyle({ fontSize: 27, lineHeight: 36 });
});

it('takes the limit from maxFontSizeMultiplier', () => {
  expect(renderText(2, { maxFontSizeMultiplier: 1.25 })).toHaveStyle({ fontSize: 20 });
});

it('keeps its size with allowFontScaling=false', () => {
  expect(renderText(2, { allowFontScaling: false })).toHaveStyle({ fontSize: 16 });
});

it('is not scaled a second time by the system', () => {
  expect(renderText(2)).toHaveProp('allowFontScaling', false);
});
