import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildReportHtml, type ReportInput } from '@/domain/report/reportHtml';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useServices } from '@/hooks/use-services';

type ExportFailure = 'printFailed' | 'shareFailed';

/** Prints a report and opens the share sheet, unless the caller unmounts in between. */
export function useReportExport(input: ReportInput, onShared: () => void) {
  const { t } = useTranslation();
  const { pdfPrinter, fileExchange } = useServices();
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function printAndShareReport() {
    setFailure(null);
    const uri = await pdfPrinter.printToFile(buildReportHtml(input));
    if (!isMountedRef.current) return;
    const fileName = t('report.fileName', { year: input.year });
    await fileExchange
      .shareFile(uri, { fileName, mimeType: 'application/pdf' })
      .then(onShared, () => setFailure('shareFailed'));
  }

  const { isRunning, startTask } = useExclusiveTask(printAndShareReport, () =>
    setFailure('printFailed'),
  );

  return { exportReport: startTask, isExporting: isRunning, failure };
}
