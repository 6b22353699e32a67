import { useNavigation } from '@react-navigation/native';
import { useFileActions } from '../media/useFileActions.js';

/** Returns openAttachment(attachment, siblings). An image opens in the viewer, a document in another app. */
export function useOpenAttachment() {
  const navigation = useNavigation();
  const { openFile } = useFileActions();

  return function openAttachment(attachment, siblings = [attachment]) {
    if (attachment.kind === 'document') return openFile(attachment);
    const urls = siblings.filter(({ kind }) => kind === 'image').map(({ url }) => url);
    return navigation.navigate('ImageViewer', {
      title: attachment.fileName,
      urls,
      initialIndex: urls.indexOf(attachment.url),
    });
  };
}
