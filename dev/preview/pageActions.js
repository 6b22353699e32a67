// What a user does on the preview's page. A string name matches exactly; use a RegExp for part of a name.

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function selectTab(page, name) {
  return pressControl(page, 'tab', new RegExp(`^${name}`));
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function fillSearch(page, text) {
  return page.getByRole('searchbox').fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Presses buttonName and answers the file chooser with files, each { name, mimeType, buffer }. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

export async function openCamera(page) {
  await page.context().grantPermissions(['camera']);
  await pressButton(page, 'Search by photo');
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
