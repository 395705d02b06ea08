import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getInvoiceDirectory = () => new Directory(Paths.document, 'invoices');
const getPdfFile = (fileName) => new File(getInvoiceDirectory(), fileName);

/** The invoice PDFs kept on the phone. */
export const invoiceFiles = {
  hasPdf: async (fileName) => getPdfFile(fileName).exists,

  async downloadPdf(fileName, url, headers) {
    getInvoiceDirectory().create({ idempotent: true });
    // Android leaves a partial file when a download fails, so only a complete one gets its name.
    const partialFile = getPdfFile(`${fileName}.partial`);
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    if (!(await startsWithPdfSignature(partialFile))) {
      partialFile.delete();
      throw new Error(`the download of ${fileName} is not a PDF`);
    }
    partialFile.rename(fileName);
  },

  sharePdf: (fileName) =>
    shareAsync(getPdfFile(fileName).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  async deleteAll() {
    const directory = getInvoiceDirectory();
    if (directory.exists) directory.delete();
  },
};

/** A Wi-Fi sign-in page also downloads with status 200. */
async function startsWithPdfSignature(file) {
  const signature = '%PDF-';
  const bytes = await file.bytes();
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}
