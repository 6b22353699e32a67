/**
 * The model's oracle. Every edit has a unique value, so a stored value identifies its author. An edit is lost
 * when it is replaced or deleted by a user who had not seen it, or is acknowledged without being stored.
 */
export class EditHistory {
  violations = [];
  #storedValues;
  #seenValuesByEdit = new Map();
  #seenValueSetsAtDeletion = [];

  constructor(initialValues) {
    this.#storedValues = initialValues;
  }

  /** seenValues holds every value that the author had read or typed by then. */
  addSave(edits, seenValues) {
    for (const value of Object.values(edits)) this.#seenValuesByEdit.set(value, new Set(seenValues));
  }

  addDeletion(seenValues) {
    this.#seenValueSetsAtDeletion.push(new Set(seenValues));
  }

  /** storedValues is null when the record does not exist. */
  checkStoredValues(storedValues, acknowledgedEdits = {}) {
    const previousValues = this.#storedValues;
    this.#storedValues = storedValues;
    for (const [fieldName, value] of Object.entries(acknowledgedEdits)) {
      if (storedValues?.[fieldName] !== value) {
        this.violations.push(`${fieldName} ${value} was acknowledged but is not stored`);
      }
    }
    if (previousValues && storedValues) this.#checkUpdate(previousValues, storedValues);
    else if (previousValues) this.#checkDeletion(Object.values(previousValues));
    else if (storedValues) this.violations.push('The deleted record exists again');
  }

  #checkUpdate(previousValues, storedValues) {
    for (const [fieldName, value] of Object.entries(storedValues)) {
      const previousValue = previousValues[fieldName];
      if (value === previousValue || this.#seenValuesByEdit.get(value)?.has(previousValue)) continue;
      this.violations.push(`${fieldName} ${value} replaced ${previousValue}, which its author had not seen`);
    }
  }

  #checkDeletion(deletedValues) {
    const wereSeen = this.#seenValueSetsAtDeletion.some((seenValues) =>
      deletedValues.every((value) => seenValues.has(value)),
    );
    if (!wereSeen) this.violations.push(`[${deletedValues}] were deleted by a user who had not seen them`);
  }
}
