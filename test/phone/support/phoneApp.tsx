import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

/** Runs the real entry, and gives the way to launch what it registered. */
export const loadEntry = () => {
  // Timers then fire only while a test waits, however slow the machine is.
  jest.useFakeTimers();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../app/index');
  // The name that MainActivity.kt and SceneDelegate.swift ask for.
  const [, provide] = register.mock.calls.find(
    ([name]) => name === 'Monthcast',
  );
  const PhoneApp = provide();

  return async firstText => {
    render(<PhoneApp />);
    return screen.findByText(firstText);
  };
};

export const button = name => screen.findByRole('button', { name });

export const press = async name => {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
};

export const sheetIsGone = title =>
  waitFor(() =>
    expect(
      screen.queryAllByText(title, { includeHiddenElements: true }),
    ).toHaveLength(0),
  );

/** Nothing has a size in Jest, and a chart draws only once it knows its width. */
export const layOut = container =>
  container
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(view =>
      fireEvent(view, 'layout', {
        nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 200 } },
      }),
    );
