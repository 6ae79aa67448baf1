import { i18n } from '../i18n';
import { publicLink } from './links';
import { showError, showToast } from './toast';

export async function shareLink(
  title: string,
  screenPath: string,
): Promise<void> {
  const url = publicLink(screenPath);
  try {
    if (navigator.share) return await navigator.share({ title, url });
    await navigator.clipboard.writeText(url);
    showToast(i18n.t('common.linkCopied'));
  } catch (error) {
    const wasDismissed =
      error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) showError(error);
  }
}
