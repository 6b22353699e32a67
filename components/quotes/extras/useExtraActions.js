import { upsertById } from '../../../domain/common/arrays.js';
import { MAX_EXTRA_COUNT } from '../../../domain/common/limits.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { useOpenSheet, useShowToast } from '../../ui/index.js';
import { ExtraSheet } from './ExtraSheet.js';

/** setExtras takes a function from the draft's current extras to its new ones. */
export function useExtraActions({ draft: { extras, lines, currency }, loadMessage, setExtras }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const isFull = extras.length >= MAX_EXTRA_COUNT;

  const openExtraSheet = (extra) => openSheet(ExtraSheet, { extra, lines, currency, loadMessage });
  const showLimit = () =>
    showToast({ message: `A quote can have up to ${MAX_EXTRA_COUNT} other items.`, isError: true });

  async function addExtra() {
    if (isFull) return showLimit();
    const result = await openExtraSheet(null);
    if (result) setExtras((current) => [...current, result.extra]);
  }

  const restoreExtra = useStableCallback((extra, index) => {
    if (isFull) showLimit();
    else setExtras((current) => [...current.slice(0, index), extra, ...current.slice(index)]);
  });

  function removeExtra(extra) {
    const index = extras.indexOf(extra);
    setExtras((current) => current.filter(({ id }) => id !== extra.id));
    showToast({
      message: `${extra.name} removed`,
      action: { label: 'Undo', onPress: () => restoreExtra(extra, index) },
    });
  }

  const editExtra = useStableCallback(async (extra) => {
    const result = await openExtraSheet(extra);
    if (result?.action === 'remove') removeExtra(extra);
    if (result?.action === 'save') setExtras((current) => upsertById(current, result.extra));
  });

  return { addExtra, editExtra };
}
