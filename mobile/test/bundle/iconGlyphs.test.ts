import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { iconGlyphs } from '../../src/components/ui/iconGlyphs';

test('each icon has the code that the installed font gives it', () => {
  expect(allGlyphs).toMatchObject(iconGlyphs);
});
