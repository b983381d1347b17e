import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { uploadPdf } from '../../services/files/uploadService';
import type { Upload } from '../../types/files';
import { getErrorMessage } from '../../utils/errorMessages';
import { assertFileSize } from '../../utils/files/fileSize';
import { useServerConfig } from '../common/useServerConfig';

export type UploadedPdf = Upload & { name: string };

type PdfUploadState = {
  pickPdf: () => void;
  isPending: boolean;
  /** From 0 to 100 while the file is being sent, and null otherwise. */
  percent: number | null;
  errorMessage: string | undefined;
};

/** Opens the document picker and uploads the PDF. Cancelling the picker calls nothing. */
export function usePdfUpload(onUploaded: (pdf: UploadedPdf) => void): PdfUploadState {
  const { documentPicker, fileStore } = usePlatform();
  const { limits } = useServerConfig();
  const [percent, setPercent] = useState<number | null>(null);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const file = await documentPicker.pickDocument('pdf');
      if (file) {
        assertFileSize(file, limits.pdfMaxBytes);
        setPercent(0);
        onUploaded({ ...(await uploadPdf(fileStore, file, setPercent)), name: file.name });
      }
    },
    onMutate: () => setPercent(null),
  });

  return {
    pickPdf: () => mutate(),
    isPending,
    percent: isPending ? percent : null,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
