import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import Toast from 'react-native-toast-message';

import {renderScreen} from '../../dev/testing';
import {
  Button,
  IconButton,
  MemberAvatar,
  MetricRow,
  ReorderableList,
  ScreenLayout,
  SegmentedControl,
  showToast,
} from '.';

const OFFLINE_REASON = 'You need a connection for this.';

test('an online-only button is disabled offline and says why', async () => {
  await renderScreen(Button, {
    props: {label: 'Approve', onlineOnly: true, onPress: jest.fn()},
    isOffline: true,
  });
  expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  expect(screen.getByText(OFFLINE_REASON)).toBeOnTheScreen();
});

test('a busy button on a narrow screen has its label for screen readers only', async () => {
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 1});
  await renderScreen(Button, {props: {label: 'Approve', busy: true}});
  getDimensions.mockRestore();
  expect(screen.getByRole('button', {name: 'Approve'})).not.toHaveTextContent(
    'Approve',
  );
});

test('an online-only icon button shows the reason offline instead of acting', async () => {
  const onPress = jest.fn();
  await renderScreen(IconButton, {
    props: {icon: 'plus', label: 'Add', onlineOnly: true, onPress},
    isOffline: true,
  });
  fireEvent.press(screen.getByRole('button', {name: 'Add'}));
  expect(await screen.findByText(OFFLINE_REASON)).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a screen shows the banner when the connection drops', async () => {
  await renderScreen(ScreenLayout, {props: {title: 'People'}, isOffline: true});
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('a segmented control marks the segment of its value as selected', async () => {
  const segments = [
    {value: 'leave', label: 'Leave'},
    {value: 'approvals', label: 'To approve', count: 4},
  ];
  await renderScreen(SegmentedControl, {props: {segments, value: 'approvals'}});
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent(
    'To approve 4',
  );
});

test('a reorderable list reports the indexes of a move', async () => {
  const onMove = jest.fn();
  await renderScreen(ReorderableList, {
    props: {items: ['Manager', 'HR'], getKey: String, getTitle: String, onMove},
  });
  fireEvent.press(screen.getByRole('button', {name: 'Move HR up'}));
  expect(onMove).toHaveBeenCalledWith(1, 0);
});

test.each([
  ["João da Silva O'Brien", 'JO'],
  ['𠮷田', '𠮷'],
])('the avatar of %s shows %s', async (name, expected) => {
  await renderScreen(MemberAvatar, {props: {name}});
  expect(
    screen.getByText(expected, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a screen reader hears the label of a figure before its value', async () => {
  const metrics = [{label: 'Due date', value: '13 Jan'}];
  await renderScreen(MetricRow, {props: {metrics}});
  expect(screen.getByLabelText('Due date, 13 Jan')).toBeOnTheScreen();
});

test('a toast stays above a tall footer', async () => {
  const footerHeight = 200;
  await renderScreen(ScreenLayout, {props: {footer: <Button label="Save" />}});
  fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: {layout: {height: footerHeight}},
  });

  await act(async () => showToast('Saved'));

  const {bottomOffset} = screen.UNSAFE_getByType(Toast).props;
  const {marginBottom} = StyleSheet.flatten(
    screen.getByTestId('toast').props.style,
  );
  expect(bottomOffset + marginBottom).toBeGreaterThan(footerHeight);
});
