import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { PDF_PAGE, type PdfPrinter } from '@/types/services/pdfPrinter';

const { width, height, margin } = PDF_PAGE;

function buildPlatformOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    // WebKit would subtract a CSS page margin from the layout size in addition to this option.
    return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`),
    // The WebView otherwise applies the system font scale, and the text overflows its page.
    textZoom: 100,
  };
}

export const expoPdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { uri } = await printToFileAsync({ width, height, ...buildPlatformOptions(html) });
    return uri;
  },
};
