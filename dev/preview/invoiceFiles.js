const CACHE_NAME = 'kinme.invoices';

const findPdf = (fileName) => caches.match(`/${fileName}`, { cacheName: CACHE_NAME });

/** Keeps PDFs in the browser's Cache Storage, and shares one by downloading it. */
export const invoiceFiles = {
  hasPdf: async (fileName) => (await findPdf(fileName)) !== undefined,

  async downloadPdf(fileName, url, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`the download of ${fileName} has status ${response.status}`);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileName}`, new Response(await response.blob()));
  },

  async sharePdf(fileName) {
    const response = await findPdf(fileName);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },

  deleteAll: () => caches.delete(CACHE_NAME),
};
