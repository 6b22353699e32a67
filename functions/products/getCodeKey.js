/** Product codes are unique ignoring case. */
export function getCodeKey(code) {
  return code.toLowerCase();
}
