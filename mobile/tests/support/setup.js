/* global jest */
require('expo-router/testing-library');

// expo-router's test library mocks Reanimated, which would keep sheets from opening.
jest.dontMock('react-native-reanimated');
jest.dontMock('react-native-worklets');
require('react-native-reanimated').setUpTests();

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Jest has no native view handles.
jest.mock('react-native-reanimated/lib/module/platformFunctions/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
  };
});

// The preset's phone has 200% text.
const { Dimensions } = require('react-native');
const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });
