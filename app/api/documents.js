import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/useServices.js';
import { api } from './client.js';

const MAX_FILE_NAME_LENGTH = 80;

/** Downloads the PDF at `url` to the device. `data` is `{ fileUri, fileName }`. */
export function useDocumentQuery({ url, title }) {
  const { pdf } = useServices();
  const fileName = `${title.replace(/[^\w-]+/g, '-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
  return useQuery({
    queryKey: ['document', url, fileName],
    async queryFn() {
      const { fileUri } = await api.download(url, (request) => pdf.downloadFile({ ...request, fileName }));
      return { fileUri, fileName };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
