import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { usePlatform } from '../../../platform/PlatformContext';
import { showErrorToast } from '../../../utils/toasts';

/** Resolves with a PNG in base64. iOS reports a failure by calling back without one. */
function renderPng(svg: Svg): Promise<string> {
  return new Promise((resolve, reject) => {
    svg.toDataURL(png => (png ? resolve(png) : reject(new Error('toDataURL returned no image'))));
  });
}

export function useShareTransferText(): UseMutationResult<void, Error, string> {
  const { textSharing } = usePlatform();
  return useMutation({
    mutationFn: text => textSharing.shareText(text),
    onError: error => showErrorToast(error),
  });
}

/** Opens the share sheet with the displayed QR code as an image. */
export function useShareQrCode(
  svgRef: RefObject<Svg | null>,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { fileStore } = usePlatform();

  async function shareImage(): Promise<void> {
    if (svgRef.current) {
      const file = { name: `${t('transfers.qr.fileName')}.png`, mimeType: 'image/png' };
      await fileStore.shareFile(await fileStore.writeFile(file, await renderPng(svgRef.current)));
    }
  }

  return useMutation({ mutationFn: shareImage });
}
