import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { stepsToStore } from '@/lib/store/journal';

/** Lets promises, timers and the double-tap guard run out. */
export const pass = (ms = 450) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Launches the whole app on what is stored. Calling it again is a restart. */
export async function launchApp(initialUrl = '/') {
  if (screen.unmount && !screen.isDetached) screen.unmount();
  renderRouter('./app', { initialUrl });
  await pass();
}

export async function install(records?) {
  await AsyncStorage.clear();
  for (const { key, value } of records ? stepsToStore(records, 'seed') : []) {
    await (value ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key));
  }
  await launchApp();
}

export const button = (name, role = 'button') => screen.getByRole(role, { name });
export const field = (name) => screen.getByLabelText(name);
export const remaining = () => screen.getByTestId('remaining');

export async function press(element) {
  fireEvent.press(element);
  await pass();
}

export async function tap(...names) {
  for (const name of names) await press(button(name));
}

export async function type(name, text) {
  fireEvent.changeText(field(name), text);
  await pass(0);
}

export async function next(name) {
  fireEvent(field(name), 'submitEditing');
  await pass();
}

export async function startShow(cap, name = 'Spring Expo') {
  await tap('Start show');
  await type('Show name', name);
  await (cap === null ? press(button('No budget', 'switch')) : type('Cap', cap));
  await tap('Start');
}

export async function openForm(deal = 'Buy', vendor = 'Table 114') {
  await tap(deal);
  await type('Vendor', vendor);
  await next('Vendor');
}

export async function fillCard(name, price) {
  await type('Card name', name);
  await type('Price', price);
}

export async function logCard(name, price, { deal = 'Buy', vendor = 'Table 114' } = {}) {
  await openForm(deal, vendor);
  await fillCard(name, price);
  await tap(deal === 'Buy' ? 'Log buy' : 'Log sale');
}
