const EMULATOR_MESSAGE = 'Transaction is invalid or closed';
const FIRESTORE_MESSAGE = 'The referenced transaction has expired';

/**
 * Under lock contention the emulator closes a transaction with a message of its own.
 * The Admin SDK retries a closed transaction only when the error has Firestore's message.
 */
export function enableClosedTransactionRetries(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        error.message = error.message.replace(EMULATOR_MESSAGE, FIRESTORE_MESSAGE);
        throw error;
      }
    }, options);
}
