import { Share } from 'react-native';
import { publicLink } from './links';
import { showError } from './toast';

export async function shareLink(
  title: string,
  screenPath: string,
): Promise<void> {
  // Android drops the `url` field, so the link travels in the message.
  await Share.share(
    { title, message: `${title}\n${publicLink(screenPath)}` },
    { subject: title },
  ).catch(showError);
}
