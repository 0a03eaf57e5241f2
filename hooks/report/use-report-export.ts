import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildReportHtml, type ReportInput } from '@/domain/report/reportHtml';
import { useServices } from '@/hooks/use-services';

type ExportFailure = 'printFailed' | 'shareFailed';

/** Prints a report and opens the share sheet, unless the caller unmounts in between. */
export function useReportExport(onShared: () => void) {
  const { t } = useTranslation();
  const { pdfPrinter, fileExchange } = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function printAndShare(input: ReportInput): Promise<ExportFailure | null> {
    const uri = await pdfPrinter.printToFile(buildReportHtml(input)).catch(() => null);
    if (uri === null) return 'printFailed';
    if (!isMountedRef.current) return null;

    try {
      const fileName = t('report.fileName', { year: input.year });
      await fileExchange.shareFile(uri, { fileName, mimeType: 'application/pdf' });
    } catch {
      return 'shareFailed';
    }
    onShared();
    return null;
  }

  async function exportReport(input: ReportInput): Promise<void> {
    setFailure(null);
    setIsExporting(true);
    setFailure(await printAndShare(input));
    setIsExporting(false);
  }

  return { exportReport, isExporting, failure };
}
