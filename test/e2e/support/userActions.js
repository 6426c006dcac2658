import { expect } from '@playwright/test';

/** A string `name` must match exactly. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Ignores the screens that stay mounted beneath the current one. */
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

/** A run card's label starts with the title, and so does a conversation row's. */
export const getRow = (page, title) => getButton(page, new RegExp(`^${title},`));

export const openTab = (page, label) => page.getByRole('tab', { name: label }).click();

export const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function openDrawerItem(page, label) {
  await getButton(page, /^Menu/).click();
  await getButton(page, new RegExp(`^${label}(,|$)`)).click();
}

export async function fillFields(page, valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) await getField(page, name).fill(value);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByLabel(label).fill(value);
  await getButton(page, 'Done').click();
}

export async function pickMeetingPoint(page, searchQuery) {
  await getButton(page, /the meeting point$/).click();
  await getField(page, 'Search a place').fill(searchQuery);
  await page.getByRole('dialog').getByRole('button', { name: searchQuery }).first().click();
  await getButton(page, 'Meet here').click();
}

/** Opens the run form from the Feed and fills in what it requires. */
export async function startRunForm(page, title) {
  await getButton(page, 'Post').click();
  await getField(page, 'Title').fill(title);
  await pickMeetingPoint(page, 'Kottbusser Tor');
}

export async function submitRunForm(page) {
  await getButton(page, 'Post run').click();
  await expect(getVisibleText(page, 'You’re hosting')).toBeVisible();
}

export async function createAccount(page, email, password = 'a long password') {
  await getButton(page, 'Create an account').click();
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Create account').click();
}

export async function completeProfile(page, displayName) {
  await getField(page, 'Display name').fill(displayName);
  await getButton(page, 'Start running').click();
}

export async function sendMessage(page, body) {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}
