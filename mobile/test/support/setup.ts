jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

// The router's test library mocks Reanimated, and that mock lacks this hook.
require('expo-router/testing-library')
require('react-native-reanimated').useReducedMotion = () => true

// With no layout, a list would think that none of its rows fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 2000 })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  }
})

// A dropdown opens only once it has been measured.
require('react-native').View.prototype.measureInWindow = (report) => report(0, 100, 390, 48)

jest.mock('expo-camera', () => require('./fake-camera').expoCamera)
jest.mock('expo-image-manipulator', () => require('./fake-camera').expoImageManipulator)
