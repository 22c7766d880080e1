import { Platform } from 'react-native';
import { space } from '../../../constants/theme';

/** For a long block's words, whose start may have scrolled away. Only a browser can do it. */
export default Platform.select({
  web: { position: 'sticky', left: space.tight, alignSelf: 'flex-start', maxWidth: '100%' },
  default: {},
});
