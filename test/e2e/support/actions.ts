import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

type Role = Parameters<Page['getByRole']>[0];

/** The first control whose accessible name starts with `name`, as a row's starts with its title. */
export function getControl(page: Page, role: Role, name: string): Locator {
  return page.getByRole(role, { name: new RegExp(`^${escapeRegExp(name)}`) }).first();
}

export async function tapButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getControl(page, 'button', name).click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return getControl(page, 'tab', name).click();
}

export function getTextbox(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Screens below the top one stay in the document, so hidden matches are skipped. */
export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
