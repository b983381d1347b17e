import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../utils/toasts';

// Any other scheme could start an action in this app or in another one.
const ALLOWED_SCHEME = /^(https?|mailto|tel):/i;

/** Opens a link that a user wrote, in a text or in a PDF. */
export function useOpenLink(failureMessage: string): (url: string) => void {
  const { links } = usePlatform();
  const showFailure = (): void => showToast(failureMessage, 'danger');

  return url => {
    if (ALLOWED_SCHEME.test(url)) {
      // Android resolves only a lowercase scheme.
      links.openUrl(url.replace(ALLOWED_SCHEME, scheme => scheme.toLowerCase())).catch(showFailure);
    } else {
      showFailure();
    }
  };
}
