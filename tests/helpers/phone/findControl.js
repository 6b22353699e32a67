// Testing Library's queries visit every covered screen and tab before they discard the hidden matches.
// These apply the same queries to the exposed elements only.
import { screen, waitFor, within } from '@testing-library/react-native';

const POLLING_INTERVAL_MS = 20;

function listExposedElements(element, hostElements = []) {
  if (typeof element.type === 'string') {
    if (element.props['aria-hidden']) return hostElements;
    hostElements.push(element);
  }
  for (const child of element.children) {
    if (typeof child !== 'string') listExposedElements(child, hostElements);
  }
  return hostElements;
}

function listLabels() {
  return listExposedElements(screen.UNSAFE_root).flatMap(
    ({ props, children }) => props['aria-label'] ?? children.filter((child) => typeof child === 'string'),
  );
}

async function findOnlyElement(description, isMatch) {
  function getOnlyElement() {
    const elements = listExposedElements(screen.UNSAFE_root).filter(isMatch);
    if (elements.length !== 1) throw new Error(`Found ${elements.length} ${description}`);
    return elements[0];
  }

  try {
    return await waitFor(getOnlyElement, { interval: POLLING_INTERVAL_MS });
  } catch (error) {
    throw new Error(`${error.message}\nOn screen: ${listLabels().join(' | ')}`);
  }
}

export function findEnabledControl(role, name) {
  return findOnlyElement(`enabled elements with role ${role} and name ${name}`, (element) => {
    const { props } = element;
    if ((props.role ?? props.accessibilityRole) !== role) return false;
    return within(element).queryAllByRole(role, { name, disabled: false }).includes(element);
  });
}

export function findTextInput(label) {
  return findOnlyElement(
    `text inputs with label ${label}`,
    (element) => element.type === 'TextInput' && within(element).queryAllByLabelText(label).includes(element),
  );
}
