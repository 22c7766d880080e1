// Nothing is laid out under Jest, and lists and dropdowns draw no rows until they have a size.
import { Dimensions, View } from 'react-native';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(844),
    measureFirstChildLayout: measured(844),
    measureItemLayout: measured(100),
  };
});

View.prototype.measureInWindow = (onMeasured) => onMeasured(0, 0, PHONE.width, 48);

beforeEach(() => Dimensions.set({ window: PHONE, screen: PHONE }));
