import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { launchSignedInApp, openIdentityStep } from './support/app.js';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function listHostAncestors(element) {
  if (!element.parent) return [];
  const ancestors = listHostAncestors(element.parent);
  return typeof element.parent.type === 'string' ? [element.parent, ...ancestors] : ancestors;
}

function sumAncestorStyle(element, property) {
  const values = listHostAncestors(element).map(
    ({ props }) => StyleSheet.flatten(props.style)?.[property] ?? 0,
  );
  return values.reduce((sum, value) => sum + value, 0);
}

function findAncestorProp(element, name) {
  return listHostAncestors(element).find(({ props }) => name in props).props[name];
}

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await launchSignedInApp();
});

test('the top bar stays below the status bar', () => {
  expect(sumAncestorStyle(screen.getByText('Dochak'), 'paddingTop')).toBe(INSETS.top);
});

test('the tab bar stays above the home indicator', () => {
  expect(sumAncestorStyle(screen.getByLabelText('Jobs'), 'paddingBottom')).toBe(INSETS.bottom);
});

test('a footer replaces the tab bar and stays above the home indicator', async () => {
  await openIdentityStep();

  expect(screen.queryByLabelText('Jobs')).toBeNull();
  expect(sumAncestorStyle(screen.getByText('Continue'), 'paddingBottom')).toBeGreaterThan(
    INSETS.bottom,
  );
});

test('a footer rides on the keyboard without the gap of the home indicator', async () => {
  await openIdentityStep();
  expect(findAncestorProp(screen.getByText('Continue'), 'offset')).toEqual({
    opened: INSETS.bottom,
  });
});

test('a focused field is scrolled clear of the footer', async () => {
  await openIdentityStep();
  fireEvent(screen.getByText('Continue'), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(findAncestorProp(screen.getByLabelText('Full name'), 'bottomOffset')).toBeGreaterThan(200);
});
