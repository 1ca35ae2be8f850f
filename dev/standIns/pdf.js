function Viewer({ fileUri, title }) {
  return <iframe title={title} src={`${fileUri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}

const objectUrls = [];

/** Shows a PDF in the browser's own viewer, and shares it by saving it. */
export const pdf = {
  Viewer,
  Overlay: () => null,
  async downloadFile({ url, headers, timeoutMs }) {
    const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
    objectUrls.push(URL.createObjectURL(new Blob([await response.blob()], { type: 'application/pdf' })));
    return { status: response.status, fileUri: objectUrls.at(-1) };
  },
  shareFile: async ({ fileUri, fileName }) =>
    Object.assign(document.createElement('a'), { href: fileUri, download: fileName }).click(),
  deleteFiles: async () => objectUrls.splice(0).forEach(URL.revokeObjectURL),
};
