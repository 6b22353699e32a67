import { useFileActions } from '../media/useFileActions.js';
import { useExportQuotePdfMutation } from '../../store/quoteApi.js';

export function useQuotePdf() {
  const [exportQuotePdf] = useExportQuotePdfMutation();
  const { shareFile, saveFile } = useFileActions();

  return {
    sharePdf: async (quote) => shareFile(await exportQuotePdf(quote).unwrap()),
    savePdf: async (quote) => saveFile(await exportQuotePdf(quote).unwrap()),
  };
}
