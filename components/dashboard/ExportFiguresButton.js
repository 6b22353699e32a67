import { useExportFiguresMutation } from '../../store/dashboardApi.js';
import { useFileActions } from '../media/useFileActions.js';
import { Button, MenuSheet, useOpenSheet, useToastAction } from '../ui/index.js';

export function ExportFiguresButton({ period: { fy, yearLabel }, currency }) {
  const openSheet = useOpenSheet();
  const { shareFile, saveFile } = useFileActions();
  const [exportFigures] = useExportFiguresMutation();
  const exportAction = useToastAction(async (deliverFile) =>
    deliverFile(await exportFigures({ fy, currency }).unwrap()),
  );

  function openMenu() {
    openSheet(MenuSheet, {
      title: 'Export figures',
      subtitle: `${yearLabel} by month, as an Excel workbook`,
      actions: [
        { label: 'Share', icon: 'share-2', onPress: () => exportAction.run(shareFile) },
        { label: 'Save to files', icon: 'download', onPress: () => exportAction.run(saveFile) },
      ],
    });
  }

  return (
    <Button
      label="Export to Excel"
      icon="download"
      variant="tinted"
      isLoading={exportAction.isPending}
      onPress={openMenu}
    />
  );
}
