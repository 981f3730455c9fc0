import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import glyphs from '../../src/theme/glyphs.json';

it('gives every icon the code point that it has in the font', () => {
  expect(fontGlyphs).toMatchObject(glyphs);
});
