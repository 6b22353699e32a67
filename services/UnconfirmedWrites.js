import isEqual from 'fast-deep-equal';
import { pickFields } from '../domain/common/changes.js';

/** One record's writes that failed without an answer. Each may have committed, or may still arrive. */
export class UnconfirmedWrites {
  #writes = [];

  /** ownChanges are the user's. sentChanges differ from them where another device's change was merged in. */
  addWrite(baseVersion, ownChanges, sentChanges) {
    this.#writes.push({ baseVersion, ownChanges, sentChanges });
  }

  /** Returns the writes whose outcome a record at version does not show. */
  listWritesSince(version) {
    return this.#writes.filter(({ baseVersion }) => baseVersion >= version);
  }

  /** Returns record (null if new) with the user's changes that turn out to have reached storedRecord. */
  applyCommittedChanges(record, storedRecord) {
    const writes = this.listWritesSince(record?.version ?? 0);
    const committedChangeSets = writes.map(({ ownChanges, sentChanges }) => {
      const isCommitted = (fieldName) => isEqual(sentChanges[fieldName], storedRecord[fieldName]);
      return pickFields(ownChanges, Object.keys(sentChanges).filter(isCommitted));
    });
    return Object.assign({}, record ?? writes[0]?.ownChanges, ...committedChangeSets);
  }
}
